import { act, screen } from '@testing-library/react-native';
import { SCREENS } from '../../src/navigation/screens';
import { TABS } from '../../src/navigation/tabs';
import { sampleScript } from '../support/samples';
import { access } from './cases/access';
import { catalogue } from './cases/catalogue';
import { counter } from './cases/counter';
import { desk } from './cases/desk';
import { orders } from './cases/orders';
import { receipts } from './cases/receipts';
import { reports } from './cases/reports';
import { settings } from './cases/settings';
import { cacheSession, renderApp } from './renderApp';
import { testDevices } from './testDevices';

const CASES = {
  ...access,
  ...catalogue,
  ...counter,
  ...desk,
  ...orders,
  ...receipts,
  ...reports,
  ...settings,
};

/** A browser draws these; a phone crashes on them. */
const textOutsideText = (node): string[] =>
  [node]
    .flat()
    .flatMap(({ type, children }) =>
      type === 'Text' || type === 'TextInput'
        ? []
        : (children ?? []).flatMap(child => (typeof child === 'string' ? child : textOutsideText(child))),
    );

/** A phone's screen reader takes an accessible view as one thing, and cannot reach a control inside it. */
const unreachableControls = (node, grouped = false): string[] =>
  [node]
    .flat()
    .flatMap(({ type, props = {}, children }) =>
      grouped && (type === 'TextInput' || props.onClick)
        ? (props.accessibilityLabel ?? type)
        : unreachableControls(children ?? [], grouped || props.accessible),
    );

test.each([...Object.keys(TABS), ...Object.keys(SCREENS)])('%s renders with no connection', async name => {
  const script = sampleScript();
  const { params, shows } = CASES[name](script);
  const devices = testDevices();
  if (SCREENS[name]?.needs !== 'signed_out') {
    await cacheSession(devices, script, SCREENS[name]?.needs === 'locked' ? '2580' : undefined);
  }
  const open = await renderApp(devices);
  await (name in TABS ? open('Home', { screen: name }) : open(name, params));

  expect(await screen.findAllByText(shows, {}, { timeout: 10_000 })).not.toHaveLength(0);
  // An inner screen's buttons come a frame after the rest.
  await act(async () => jest.advanceTimersByTime(20));
  expect(textOutsideText(screen.toJSON())).toEqual([]);
  expect(unreachableControls(screen.toJSON())).toEqual([]);
});
