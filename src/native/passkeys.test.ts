import { Passkey } from 'react-native-passkey';
import { passkeys } from './passkeys';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-passkey', () => ({ Passkey: { get: jest.fn() } }));

test.each([
  ['BadConfiguration', /screen lock/],
  ['RequestFailed', /passkey domain/],
])("Android's %s is explained by its real cause", async (error, advice) => {
  jest.mocked(Passkey.get).mockRejectedValue({ error });
  const signing = passkeys.sign({ challenge: 'AAAA', rpId: 'till.test', userVerification: 'required', timeout: 1 });
  await expect(signing).rejects.toThrow(advice);
});
