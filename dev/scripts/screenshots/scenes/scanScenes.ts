import { skipSeconds } from '../pageActions';
import type { Scene } from '../Scene';

export const SCAN_SCENES: Scene[] = [
  {
    name: 'scan-camera',
    async play(phone, capture) {
      const { t } = phone;
      await capture('scan');
      await phone.showFrame('WIFI:S:Warehouse;;');
      await capture('scan-invalid');
      await skipSeconds(phone, 8);
      await phone.showFrame(await phone.getNoteUrl('issued'));
      await capture('scan-read', 0);
      await phone.goBack();
      await phone.tap(t('scan.activeAccount', { label: 'Kritiki Gi Foods' }));
      await capture('scan-accounts');
      await phone.tap('Aigaio Transport', 'radio');
      await phone.tap(t('scan.torchOn'));
      await capture('scan-no-recent');
      await phone.page.evaluate(() => window.eftase.services.camera.emitError());
      await capture('scan-camera-failed');
      await phone.page.evaluate(() => (window.eftase.services.camera.hasDevice = false));
      await phone.restartApp();
      await capture('scan-no-camera');
    },
  },
  {
    name: 'scan-several',
    async play(phone, capture) {
      const { t } = phone;
      await phone.switchAccount('haulier');
      await phone.tap(t('scan.several.start'));
      await capture('several-empty');
      for (const name of ['namedHaulier', 'unnamedHaulier', 'providerXml', 'reverse'] as const) {
        await skipSeconds(phone, 3);
        await phone.showFrame(await phone.getNoteUrl(name));
        await phone.page.getByTestId('green-overlay').waitFor();
      }
      await capture('several-added', 0);
      await skipSeconds(phone, 3);
      await phone.showFrame(await phone.getNoteUrl('namedHaulier'));
      await capture('several-repeat', 50);
      await phone.tap(t('scan.several.continue'));
      await capture('batch-haulier');
    },
  },
  {
    name: 'scan-paste',
    phoneOptions: { initialPermission: 'denied' },
    async play(phone, capture) {
      const { t } = phone;
      await capture('scan-denied');
      await phone.tap(t('paste.title'));
      await capture('paste');
      await phone.fillField(t('paste.field'), 'https://www.example.com/menu');
      await phone.tap(t('paste.open'));
      await capture('paste-error');
      await phone.fillField(
        t('paste.field'),
        await phone.page.evaluate(() => window.eftase.notes.incoming.mark),
      );
      await phone.tap(t('paste.open'));
      await capture('paste-mark');
      await phone.page.evaluate(
        () => (window.eftase.simulator.settings.documentsIncludeQrUrl = false),
      );
      await phone.fillField(t('paste.issuerVat'), '094726150');
      await phone.tap(t('paste.open'));
      await capture('card-by-mark');
    },
  },
];
