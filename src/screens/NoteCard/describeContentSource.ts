import type { TFunction } from 'i18next';
import type { StoredNote } from '../../domain/storedNote';
import { findProviderLink } from '../../services/notes/providerContent';

/** The label that goes with content from a provider. AADE's own content has none. */
export function describeContentSource(t: TFunction, note: StoredNote): string | undefined {
  return note.providerContent && !note.content
    ? t('note.goods.providerSource', { provider: findProviderLink(note)?.name })
    : undefined;
}
