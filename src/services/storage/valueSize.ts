/** Android accepts a value that exceeds its 2 MiB cursor window, and then fails every read of it. */
export const MAX_VALUE_BYTE_COUNT = 2_000_000;

const MAX_BYTES_PER_CODE_UNIT = 3;

/** Whether `text` is too large to store as UTF-8. A surrogate pair counts as 6 bytes, not 4. */
export function exceedsValueSize(text: string): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTE_COUNT) {
    return false;
  }
  const multiByteText = text.replace(/[^\u0080-\uffff]+/g, '');
  const threeByteText = multiByteText.replace(/[\u0080-\u07ff]+/g, '');
  return text.length + multiByteText.length + threeByteText.length > MAX_VALUE_BYTE_COUNT;
}
