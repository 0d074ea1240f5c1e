import { scrollToEnd, skipSeconds } from '../pageActions';
import type { Scene } from '../Scene';

export const FORM_SCENES: Scene[] = [
  {
    name: 'form-start',
    async play(phone, capture) {
      const { t } = phone;
      await phone.openNote('issued');
      await phone.tap(t('action.start'));
      await capture('form-start');
      await phone.tap(t('declaration.transportType'));
      await capture('form-transport-type');
      await phone.tap(t('common.close'));
      await phone.findControl(t('common.close')).waitFor({ state: 'hidden' });
      await phone.fillField(t('declaration.plate'), '');
      await phone.fillField(t('declaration.carrierVat'), '997654320');
      await phone.tap(t('declaration.addTrailer'));
      await phone.tap(t('action.start'));
      await capture('form-start-errors');
      await phone.tap('HKP4821', 'radio');
      await phone.addFault(
        { kind: 'businessError', code: '102', message: 'VAT number 997654320 is not active' },
        { call: 'declaration', count: 1 },
      );
      await phone.tap(t('action.start'));
      await capture('form-refused');
      await skipSeconds(phone, 8);
      await phone.addFault({ kind: 'offline' }, { count: 1 });
      await phone.tap(t('action.start'));
      await capture('form-offline');
      await skipSeconds(phone, 8);
      await phone.page.evaluate(() => {
        const { simulator, notes, companies } = window.eftase;
        simulator.registerTransfer(notes.issued, companies.haulier);
      });
      await phone.tap(t('action.start'));
      await capture('form-changed');
    },
  },
  {
    name: 'form-unconfirmed',
    async play(phone, capture) {
      const { t } = phone;
      await phone.openNote('inTransit');
      await phone.tap(t('action.transfer'));
      await phone.tap('HKT3056', 'radio');
      await phone.addFault({ kind: 'stall' }, { call: 'declaration' });
      await phone.tap(t('declaration.submit.transfer'));
      await capture('form-transfer-busy');
      await skipSeconds(phone, 20);
      await phone.waitForText(t('declaration.open.doubleRisk'));
      await skipSeconds(phone, 20);
      await capture('form-unconfirmed');
      await skipSeconds(phone, 45);
      await phone.tap(t('declaration.submit.transfer'));
      await capture('form-resend');
      await phone.tap(t('common.cancel'));
      await phone.goBack();
      await capture('card-unconfirmed');
    },
  },
  {
    name: 'form-delivery',
    async play(phone, capture) {
      const { t } = phone;
      await phone.openNote('inTransit');
      await phone.tap(t('action.delivery'));
      await capture('form-full');
      await phone.tap(t('declaration.outcome.failed'), 'radio');
      await phone.tap(t('declaration.submit.failed'));
      await capture('form-failed-error');
      await phone.tap(t('declaration.outcome.partial'), 'radio');
      await phone.fillField('Graviera cheese', '1.250');
      await phone.tap(t('declaration.submit.partial'));
      await capture('form-partial-error');
      await phone.fillField('Graviera cheese', `12${t('format.decimalSeparator')}5`);
      await phone.fillField('Olive oil, 5 L tin', '3');
      await phone.tap(t('common.decrease', { name: t('packageKind.pallet') }));
      await capture('form-partial');
      await phone.tap(t('declaration.submit.partial'));
      await phone.waitForText(t('note.scanNext'));
      await skipSeconds(phone, 8);
      await phone.tap(t('movement.partial'));
      await capture('movement-partial');
    },
  },
  {
    name: 'form-recipient',
    async play(phone, capture) {
      const { t } = phone;
      await phone.openNote('rejected');
      await phone.tap(t('action.return'));
      await capture('form-return');
      await phone.goBack();
      await phone.goBack();
      await phone.switchAccount('recipient');
      await phone.openNote('inTransit');
      await capture('card-recipient');
      await phone.tap(t('note.role.recipient'));
      await capture('card-roles');
      await phone.tap(t('common.close'));
      await phone.tap(t('action.reject'));
      await phone.tap(t('declaration.preset.damaged'), 'radio');
      await capture('form-reject');
      await phone.tap(t('action.reject'));
      await capture('form-reject-dialog');
      await phone.tap(t('common.cancel'));
      await phone.goBack();
      await phone.tap(t('common.discard.confirm'));
      await phone.tap(t('action.receiptConfirm'));
      await capture('form-receipt');
      await phone.tap(t('action.receiptConfirm'));
      await phone.waitForText(t('note.scanNext'));
      await capture('card-just-received');
    },
  },
  {
    name: 'form-200-lines',
    async play(phone, capture) {
      const { t } = phone;
      await phone.openNote('manyLines');
      await phone.waitForText(t('note.goods.showAll', { total: 200 }));
      await phone.tap(t('action.delivery'));
      await phone.tap(t('declaration.outcome.partial'), 'radio');
      await phone.tap(t('declaration.addPackages'));
      await phone.tap(t('packageKind.other'));
      await scrollToEnd(phone);
      await capture('form-200-lines');
    },
  },
];
