import type { NoteContent } from '../../domain/note';
import { records } from './records';
import type { RecordStore } from './RecordStore';

const MAX_LISTED_CONTENT_COUNT = 1000;

/** Keeps the documents of a note list, so that scanning one of them needs no document call. */
export function saveListedContents(
  store: RecordStore,
  accountId: string,
  contents: NoteContent[],
): Promise<void> {
  return store.runExclusive(async () => {
    const savedMarks = await store.read(records.getListedMarksRecord(accountId));
    const latestContents = contents.slice(-MAX_LISTED_CONTENT_COUNT).reverse();
    const marks = [...new Set([...latestContents.map(content => content.mark), ...savedMarks])];
    store.put(records.getListedMarksRecord(accountId), marks.slice(0, MAX_LISTED_CONTENT_COUNT));
    for (const content of latestContents) {
      store.put(records.getListedContentRecord(accountId, content.mark), content);
    }
    for (const mark of marks.slice(MAX_LISTED_CONTENT_COUNT)) {
      store.remove(records.getListedContentRecord(accountId, mark));
    }
  });
}
