import { scrollToEnd } from '../pageActions';
import type { Scene } from '../Scene';

export const ACCOUNT_SCENES: Scene[] = [
  {
    name: 'account-first-run',
    phoneOptions: { isFreshInstall: true },
    async play(phone, capture) {
      const { t } = phone;
      await capture('first-run');
      await phone.tap(t('tabs.Accounts'), 'tab');
      await capture('accounts-empty');
      await phone.tap(t('accounts.add'));
      await phone.tap(t('accountForm.testAndSave'));
      await capture('account-errors');
      await phone.tap(t('accountForm.help.title'));
      await capture('account-help');
      await phone.tap(t('common.close'));
      await phone.fillField(t('accountForm.label'), 'Aigaio Transport');
      await phone.fillField(t('accountForm.vat'), '997654321');
      await phone.fillField(t('accountForm.apiUser'), 'aigaio-driver1');
      await phone.page
        .getByLabel(t('accountForm.apiKey'), { exact: true })
        .fill('not-the-right-key');
      await phone.tap(t('accountForm.testAndSave'));
      await capture('account-refused');
      await phone.addFault({ kind: 'stall' });
      await phone.tap(t('accountForm.testAndSave'));
      await capture('account-busy');
      await phone.goBack();
      await capture('discard-dialog');
    },
  },
  {
    name: 'account-list',
    async play(phone, capture) {
      const { t, page } = phone;
      await phone.tap(t('tabs.Accounts'), 'tab');
      const row = phone.findControl('Aigaio Transport', 'radio');
      await row.hover();
      const { y = 0, height = 0 } = (await row.boundingBox()) ?? {};
      await page.mouse.down();
      await page.mouse.move(20, y + height / 2, { steps: 8 });
      await page.mouse.up();
      await capture('accounts-swiped', 900);
      await phone.tap(t('accounts.editNamed', { label: 'Marina Market' }));
      await scrollToEnd(phone);
      await capture('account-edit');
      await phone.tap(t('accounts.remove.confirm'));
      await capture('account-delete');
    },
  },
  {
    name: 'account-settings',
    async play(phone, capture) {
      const { t } = phone;
      await phone.tap(t('tabs.Accounts'), 'tab');
      await phone.tap(t('settings.title'));
      await capture('settings');
      await phone.tap(t('settings.language.title'));
      await capture('settings-language');
      await phone.tap(t('common.close'));
      await phone.tap(t('about.title'));
      await capture('about');
      await phone.goBack();
      await phone.tap(t('licences.title'));
      await capture('licences');
      await phone.page.evaluate(() => (window.eftase.services.storage.failsReads = true));
      await phone.restartApp();
      await capture('storage-failed');
    },
  },
];
