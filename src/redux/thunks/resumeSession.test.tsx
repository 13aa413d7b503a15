import { screen } from '@testing-library/react-native';
import { cacheSession, renderApp } from '../../../test/screens/renderApp';
import { testDevices } from '../../../test/screens/testDevices';
import { sampleScript } from '../../../test/support/samples';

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
