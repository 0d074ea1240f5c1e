import { NOTE_STATUSES } from '../../../../src/domain/note';
import type { SampleNotes } from '../../../platform/createSamplePlatform';
import type { PhoneDriver } from '../../PhoneDriver';
import { scrollToEnd, skipSeconds } from '../pageActions';
import type { Scene } from '../Scene';

const STATUS_NOTES = NOTE_STATUSES.map(status => (status === 'unknown' ? 'unknownStatus' : status));

/** Also advances the clock for the limit on document calls, so that each card gets its content. */
async function openNextNote(phone: PhoneDriver, name: keyof SampleNotes): Promise<void> {
  await phone.goBack();
  await skipSeconds(phone, 60);
  await phone.openNote(name);
}

export const CARD_SCENES: Scene[] = [
  {
    name: 'card-statuses',
    async play(phone, capture) {
      await phone.openNote('nonObligated');
      await capture('card-nonObligated');
      for (const name of STATUS_NOTES) {
        await openNextNote(phone, name);
        await capture(`card-${name}`);
      }
    },
  },
  {
    name: 'card-extremes',
    async play(phone, capture) {
      const { t } = phone;
      await phone.openNote('longNames');
      await capture('card-long-names');
      await scrollToEnd(phone);
      await capture('card-long-names-end');
      await phone.tap(t('movement.start'));
      await capture('movement-start');
      await phone.goBack();
      await phone.tap(t('movement.reject'));
      await capture('movement-reject');
      await phone.goBack();
      await openNextNote(phone, 'manyEvents');
      await phone.tap(t('note.history.showAll', { total: 30 }));
      await capture('card-30-events');
      await openNextNote(phone, 'manyLines');
      await phone.findControl(t('note.goods.showAll', { total: 200 })).scrollIntoViewIfNeeded();
      await capture('card-200-lines');
      await phone.tap(t('note.goods.showAll', { total: 200 }));
      await capture('goods');
    },
  },
  {
    name: 'card-failures',
    async play(phone, capture) {
      await phone.addFault({ kind: 'stall' });
      await phone.openNote('issued');
      await capture('card-loading');
      await phone.clearFaults();
      await phone.addFault({ kind: 'offline' });
      await openNextNote(phone, 'delivered');
      await capture('card-unread');
      await openNextNote(phone, 'rejected');
      await capture('card-offline');
      await phone.clearFaults();
      await openNextNote(phone, 'ordinaryInvoice');
      await capture('card-not-a-note');
      await phone.addFault(
        { kind: 'httpError', status: 429, retryAfterSeconds: 200 },
        { call: 'documents', count: 1 },
      );
      await openNextNote(phone, 'handover');
      await capture('card-rate-limited');
      await skipSeconds(phone, 300);
      await phone.addFault({ kind: 'httpError', status: 403 });
      await openNextNote(phone, 'returning');
      await capture('card-key-refused');
    },
  },
  {
    name: 'card-haulier',
    async play(phone, capture) {
      const { t } = phone;
      await phone.switchAccount('haulier');
      await phone.openNote('providerXml');
      await capture('card-not-a-party');
      await phone.tap(t('note.driver.take'));
      await capture('form-take-goods');
      await phone.tap(t('action.start'));
      await phone.waitForText(t('note.scanNext'));
      await capture('card-haulier');
      await skipSeconds(phone, 8);
      await phone.page
        .getByRole('button', { name: t('note.goods.fromProvider', { provider: '' }) })
        .click();
      await scrollToEnd(phone);
      await capture('card-provider-goods');
    },
  },
];
