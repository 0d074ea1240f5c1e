import { skipSeconds } from '../pageActions';
import type { Scene } from '../Scene';

export const LIST_SCENES: Scene[] = [
  {
    name: 'list-issuer',
    async play(phone, capture) {
      const { t, page } = phone;
      await phone.tap(t('scan.recent.seeAll'));
      await capture('list-scanned');
      await page
        .getByRole('button', { name: t('noteList.remove.options', { name: '' }) })
        .first()
        .click();
      await capture('list-options');
      await phone.tap(t('common.close'));
      await phone.fillField(t('noteList.search'), 'zzz');
      await capture('list-no-match');
      await phone.tap(t('noteList.clearSearch'));
      await phone.tap(t('noteList.segment.outgoing'), 'tab');
      await capture('list-outgoing', 900);
      await phone.addFault({ kind: 'stall' }, { call: 'status' });
      await phone.tap(t('noteList.segment.incoming'), 'tab');
      await capture('list-statuses-loading');
      await phone.addFault(
        { kind: 'httpError', status: 429, retryAfterSeconds: 240 },
        { call: 'documents' },
      );
      await phone.tap(t('common.refresh'));
      await capture('list-rate-limited');
    },
  },
  {
    name: 'list-haulier',
    async play(phone, capture) {
      const { t } = phone;
      await phone.switchAccount('haulier');
      await phone.tap(t('scan.recent.seeAll'));
      await capture('list-empty');
      await phone.tap(t('noteList.segment.incoming'), 'tab');
      await capture('list-incoming-empty');
      await phone.addFault({ kind: 'stall' });
      await phone.tap(t('noteList.segment.outgoing'), 'tab');
      await capture('list-loading');
      await skipSeconds(phone, 21);
      await capture('list-failed');
    },
  },
];
