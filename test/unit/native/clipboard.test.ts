import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../../src/services/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

test('reads the clipboard text', async () => {
  jest.mocked(Clipboard.getString).mockResolvedValue('https://example.test/note');

  expect(await clipboard.readText()).toBe('https://example.test/note');
});

test('writes text to the clipboard', () => {
  clipboard.writeText('400001958310427');

  expect(Clipboard.setString).toHaveBeenCalledWith('400001958310427');
});
