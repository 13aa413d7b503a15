import { keychain } from './keychain';

/** As on Android, where a key that cannot be recovered fails every read and write until it is deleted. */
const mockStore = { password: '', keyWorks: true };
const mockBeforeWrite = jest.fn<Promise<void> | void, []>();

jest.mock('react-native-keychain', () => {
  function needKey() {
    if (!mockStore.keyWorks) {
      throw Object.assign(new Error('Failed to obtain information about key'), { code: 'E_INTERNAL_ERROR' });
    }
  }
  return {
    ACCESSIBLE: {},
    async getGenericPassword() {
      needKey();
      return mockStore.password !== '' && { password: mockStore.password };
    },
    async setGenericPassword(_username: string, password: string) {
      await mockBeforeWrite();
      needKey();
      mockStore.password = password;
    },
    resetGenericPassword: async () => Object.assign(mockStore, { password: '', keyWorks: true }),
  };
});

test('a key that is broken for good is replaced at the next write', async () => {
  Object.assign(mockStore, { password: 'old', keyWorks: false });
  await expect(keychain.read()).rejects.toThrow();
  await keychain.write('new');
  expect(await keychain.read()).toBe('new');
});

test('a read that fails once erases nothing', async () => {
  Object.assign(mockStore, { password: 'kept', keyWorks: false });
  await expect(keychain.read()).rejects.toThrow();
  mockStore.keyWorks = true;
  expect(await keychain.read()).toBe('kept');
});

test('a slow write does not land on top of a later one', async () => {
  mockBeforeWrite.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 1)));
  await Promise.all([keychain.write('first'), keychain.write('second')]);
  expect(await keychain.read()).toBe('second');
});
