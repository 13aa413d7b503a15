import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('a photo that iOS could not load is an error, not the address of a missing file', async () => {
  const loaded = { uri: 'file:///tmp/a.jpg', fileSize: 200_000 };
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({ assets: [loaded] })
    .mockResolvedValueOnce({ assets: [loaded, { uri: 'file:///tmp/b.jpg' }] });
  expect(await photoPicker.choose(2)).toEqual([loaded.uri]);
  await expect(photoPicker.choose(2)).rejects.toThrow(/iCloud/);
});
