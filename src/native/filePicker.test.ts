import { IMPORT_LIMITS } from '@baytill/domain';
import { filePicker } from './filePicker';

const mockPick = jest.fn();
const mockCopy = jest.fn();
jest.mock('@react-native-documents/picker', () => ({
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: () => mockPick(),
  keepLocalCopy: () => mockCopy(),
}));

const picked = { uri: 'content://drive/7', name: 'parts.csv', size: 900 };

beforeEach(() => {
  mockPick.mockResolvedValue([picked]);
  mockCopy.mockReset().mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1/sheet.bin' }]);
});

test("an upload reads the app's own copy, not the picker's address", async () => {
  const append = jest.fn();
  (await filePicker.pickSpreadsheet())!.attachTo(Object.assign(new FormData(), { append }), 'file');
  expect(append).toHaveBeenCalledWith('file', expect.objectContaining({ uri: 'file:///cache/1/sheet.bin' }));
});

test('a failed copy, which the library answers without rejecting, is an error', async () => {
  mockCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied to the destination file' }]);
  await expect(filePicker.pickSpreadsheet()).rejects.toThrow(/empty or could not be read/);
});

test('a file that is too large to import is not copied', async () => {
  const size = IMPORT_LIMITS.bytes + 1;
  mockPick.mockResolvedValue([{ ...picked, size }]);
  expect(await filePicker.pickSpreadsheet()).toMatchObject({ size });
  expect(mockCopy).not.toHaveBeenCalled();
});
