import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import { Button, toast } from '../../src/components';
import { DevicesContext } from '../../src/devices/useDevices';
import { sampleScript } from '../support/samples';
import { cacheSession, renderApp } from './renderApp';
import { testDevices } from './testDevices';

const onAndroid = Platform.OS === 'android';
const emit = (event: string, payload?: object) => act(async () => DeviceEventEmitter.emit(event, payload));
const tap = (label: string) =>
  act(async () => {
    fireEvent.press(screen.getByLabelText(label));
  });
const pressBack = () => emit('hardwareBackPress');

async function raiseKeyboard(height: number) {
  for (const event of onAndroid ? ['keyboardDidShow'] : ['keyboardWillShow', 'keyboardDidShow']) {
    await emit(event, { endCoordinates: { screenY: 800 - height, height } });
  }
}

async function openCounter() {
  const devices = testDevices();
  const script = sampleScript();
  script.add('Item', { name: 'Wiper', type: 'part', price: 900, barcode: '4006381333931', modifierGroupIds: [] });
  await cacheSession(devices, script);
  const open = await renderApp(devices);
  await open('Home', { screen: 'Counter' });
}

test('a dialog that opens while the keyboard is up stands above it, and ends the typing underneath', async () => {
  await openCounter();
  const app = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  await act(async () => app.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } }));
  await raiseKeyboard(0);
  expect(screen.queryAllByRole('tab')).not.toEqual([]);
  await raiseKeyboard(300);
  expect(screen.queryAllByRole('tab')).toHaveLength(0);

  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('One-off line');
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(app).toHaveStyle({ paddingBottom: 300 });
  expect(app).toContainElement(screen.getByLabelText('Name'));
});

test('each scan adds its item once, whether or not the phone cleared the last one from the field', async () => {
  await openCounter();
  const scanner = screen.getByLabelText('Barcode scanner');
  const code = '4006381333931';
  for (const left of ['', code, '']) {
    [code[0], code].forEach(typed => fireEvent.changeText(scanner, left + typed));
    await act(async () => fireEvent(scanner, 'submitEditing', { nativeEvent: { text: left + code } }));
  }
  expect(screen.getByLabelText('Cart, 3 items')).toBeOnTheScreen();
});

test('a scan into the search box adds its item and empties the box, though its results were never drawn', async () => {
  await openCounter();
  const search = screen.getByLabelText('Item name or SKU');
  const text = '4006381333931';
  await act(async () => {
    fireEvent.changeText(search, text);
    fireEvent(search, 'submitEditing', { nativeEvent: { text } });
  });
  expect(search).toHaveDisplayValue('');
  expect(screen.getByLabelText('Cart, 1 item')).toBeOnTheScreen();
});

test('a paired display keeps its screen awake, and cannot be left until it is unpaired', async () => {
  const letSleep = jest.fn();
  const devices = { ...testDevices(), keepAwake: jest.fn(() => letSleep) };
  const pairings = JSON.stringify({ asDisplay: { pairId: 'pair', shopName: 'Elm Garage' } });
  await devices.openStorage('baytill-device').setItem('persist:state', JSON.stringify({ pairings }));
  await renderApp(devices);
  await screen.findByText('Elm Garage');
  await pressBack();
  expect([devices.keepAwake.mock.calls.length, letSleep.mock.calls.length]).toEqual([1, 0]);

  await tap('Unpair this display');
  await tap('Unpair');
  expect(letSleep).toHaveBeenCalledTimes(1);
});

if (onAndroid) {
  test('the back button closes a dialog, then clears the search, and only then leaves the tab', async () => {
    await openCounter();
    const search = () => screen.getByLabelText('Item name or SKU');
    await act(async () => fireEvent.changeText(search(), 'wip'));
    await tap('Scan a barcode');

    await pressBack();
    expect(search()).toHaveDisplayValue('wip');
    await pressBack();
    expect(search()).toHaveDisplayValue('');
    expect(screen.getByRole('tab', { name: 'Counter' })).toBeSelected();
    await pressBack();
    expect(screen.getByRole('tab', { name: 'Counter' })).not.toBeSelected();
  });
}

test('a problem shows though the toast before it runs out at that moment', async () => {
  await renderApp(testDevices());
  act(() => toast.done('Printer saved'));
  act(() => {
    toast.problem('Printer offline');
    jest.advanceTimersByTime(2500);
  });
  expect(screen.getByText('Printer offline')).toBeTruthy();
});

test('a second tap does nothing, even before the buttons are drawn as locked', async () => {
  const [charge, take] = [jest.fn(), jest.fn()];
  render(
    <DevicesContext value={testDevices()}>
      <Button label="Charge" onPress={charge} />
      <Button label="Take cash" onPress={take} />
    </DevicesContext>,
  );
  await tap('Charge');
  expect(screen.getByLabelText('Take cash')).toBeEnabled();
  await tap('Take cash');
  expect([charge.mock.calls.length, take.mock.calls.length]).toEqual([1, 0]);

  await act(async () => jest.advanceTimersByTime(300));
  await tap('Take cash');
  expect(take).toHaveBeenCalledTimes(1);
});
