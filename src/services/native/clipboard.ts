import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../AppServices';

export const clipboard: ClipboardService = {
  readText: () => Clipboard.getString(),
  writeText: text => Clipboard.setString(text),
};
