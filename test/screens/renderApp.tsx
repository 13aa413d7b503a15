import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import App from '../../App';
import type { ShopScript } from '../../dev/seed/ShopScript';
import type { Devices } from '../../src/devices/Devices';
// The app loads this as it starts. Compiling it then would count against a test's time.
import '../../src/navigation/Navigator';
import { PinVault } from '../../src/services/PinVault';
import { TokenVault } from '../../src/services/TokenVault';
import { ShopDb } from '../../src/storage/ShopDb';

/** Leaves a device as a sign-in and a whole first pull of the script's records would. With a PIN, it starts locked. */
export async function cacheSession(devices: Devices, { shop, author, device, changes }: ShopScript, pin?: string) {
  const account = { ...author, shopId: shop.id, authSubject: author.id, email: 'dana@example.com' };
  await devices.openStorage('baytill-device').setMany({
    installation: 'test',
    'persist:state': JSON.stringify({ profile: JSON.stringify({ account, device }) }),
  });
  const tokens = new TokenVault(devices.keychain);
  await tokens.set(author.id, 'token');
  if (pin) {
    await new PinVault(tokens, devices.randomBytes).set(account, pin);
  }
  const db = await ShopDb.open(devices.openStorage(`baytill-shop-${shop.id}`), () => {});
  await db.takePulled([{ entity: 'Shop', record: shop }, ...changes], { firstPull: undefined });
}

/** Renders the whole app, and returns a way to open any screen in it. */
export async function renderApp(devices: Devices) {
  const navigator = createNavigationContainerRef();
  render(<App devices={devices} ref={navigator} />);
  await waitFor(() => expect(navigator.isReady()).toBe(true), { timeout: 20_000 });
  return (name: string, params?: object) => act(async () => navigator.navigate(name, params));
}
