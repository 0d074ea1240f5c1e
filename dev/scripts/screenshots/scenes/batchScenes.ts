import { skipSeconds } from '../pageActions';
import type { Scene } from '../Scene';

export const BATCH_SCENES: Scene[] = [
  {
    name: 'batch-results',
    async play(phone, capture) {
      const { t, page } = phone;
      // Opening Outgoing gives the rows their names.
      await phone.tap(t('scan.recent.seeAll'));
      await phone.tap(t('noteList.segment.outgoing'), 'tab');
      await phone.waitForText(t('noteList.updated', { time: '' }));
      await phone.goBack();
      await phone.openGroup('mixed');
      await capture('batch-group');
      await phone.tap(t('batch.action.delivery'), 'tab');
      await capture('batch-none-eligible');
      await phone.tap(t('batch.action.start'), 'tab');
      const [, unanswered, refused] = await page.evaluate(() =>
        window.eftase.groups.mixed.notes.map(({ mark }) => ({ mark })),
      );
      await phone.addFault(
        { kind: 'httpError', status: 504 },
        { call: 'declaration', note: unanswered, count: 1 },
      );
      await phone.addFault(
        { kind: 'httpError', status: 503 },
        { call: 'declaration', note: refused, count: 1 },
      );
      await phone.tap(t('batch.submit.start', { count: 3 }));
      await capture('batch-failed');
      await phone.goBack();
      await capture('scan-open-batch');
      await skipSeconds(phone, 65);
      await phone.tap(t('scan.batch.waiting'));
      await phone.tap(t('batch.retry', { total: 2 }));
      await phone.tap(t('declaration.resend.confirm'));
      await capture('batch-done');
    },
  },
  {
    name: 'batch-running',
    phoneOptions: { latencyMs: 300 },
    async play(phone, capture) {
      const { t } = phone;
      await phone.openGroup('largest');
      await capture('batch-reading', 700);
      await phone.tap(t('batch.change'));
      await capture('batch-vehicle');
      await phone.tap(t('batch.submit.start', { count: 50 }));
      await capture('batch-running', 1900);
      await phone.restartApp();
      await phone.waitForText(t('batch.stopped'));
      await capture('batch-interrupted');
    },
  },
  {
    name: 'batch-groups',
    async play(phone, capture) {
      for (const name of ['expired', 'empty', 'oversized'] as const) {
        await phone.openGroup(name);
        await capture(`group-${name}`);
        await phone.goBack();
      }
      await phone.addFault({ kind: 'offline' });
      await phone.openGroup('mixed');
      await capture('group-offline');
    },
  },
];
