import { fireEvent, screen } from '@testing-library/react-native';
import { cacheSession, renderApp } from '../../../test/screens/renderApp';
import { testDevices } from '../../../test/screens/testDevices';
import { sampleScript } from '../../../test/support/samples';
import { residentTable } from '../../storage/keys';

test('a keychain that cannot be read leads to sign-in, and its sessions are back once it can be', async () => {
  const devices = testDevices();
  await cacheSession(devices, sampleScript());
  jest.spyOn(devices.keychain, 'read').mockRejectedValueOnce(new Error('Decryption failed'));

  await renderApp(devices);
  expect(screen.getByText(/could not read who was signed in/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^E-mail/)).toBeOnTheScreen();

  screen.unmount();
  await renderApp(devices);
  expect(await screen.findAllByRole('tab')).not.toEqual([]);
});

describe('while the items are still being read', () => {
  async function startSlowly() {
    const devices = testDevices();
    const script = sampleScript();
    script.add('Customer', { name: 'Elm Farm' });
    script.add('Item', { name: 'Oil filter', type: 'part', price: 1000, modifierGroupIds: [] });
    await cacheSession(devices, script);
    const store = devices.openStorage(`baytill-shop-${script.shop.id}`);
    const getMany = store.getMany.bind(store);
    let read;
    const held = new Promise((finish, fail) => (read = { finish, fail }));
    store.getMany = keys => (keys.includes(residentTable('Item')) ? held.then(() => getMany(keys)) : getMany(keys));
    return { read, open: await renderApp(devices) };
  }

  test('the Service Desk finds customers, and the Counter waits', async () => {
    const { read, open } = await startSlowly();
    fireEvent.changeText(screen.getByLabelText('Plate, name or phone'), 'elm');
    expect(await screen.findByText('Elm Farm')).toBeOnTheScreen();
    await open('Home', { screen: 'Counter' });
    expect(screen.queryByLabelText('Item name or SKU')).toBeNull();
    read.finish();
    expect(await screen.findByText('Oil filter')).toBeOnTheScreen();
  });

  test('a failure closes the shop', async () => {
    const { read } = await startSlowly();
    read.fail(new Error('disk I/O error'));
    expect(await screen.findByText('Your data could not be read')).toBeOnTheScreen();
  });
});
