import { tap } from './userActions';

/** Opens Paste link from Scan, and pastes `text` from the clipboard. */
export async function pasteText({ services }, text) {
  services.clipboard.text = text;
  await tap('Paste link');
  await tap('Paste from clipboard');
}
