import type { ClipboardService } from '../../src/services/AppServices';

export interface MemoryClipboard extends ClipboardService {
  text: string;
}

export function createMemoryClipboard(): MemoryClipboard {
  const clipboard: MemoryClipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
