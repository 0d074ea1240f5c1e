import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';
import type { Language } from '../../../src/domain/settings';
import { createLimiter } from '../../../src/services/createLimiter';
import { launchChromium } from '../../browser/launchChromium';
import { openPhone } from '../../browser/openPhone';
import { startPreview } from '../../browser/startPreview';
import { PhoneDriver } from '../PhoneDriver';
import { emulateLargeText } from './emulateLargeText';
import type { Scene } from './Scene';
import { ACCOUNT_SCENES } from './scenes/accountScenes';
import { BATCH_SCENES } from './scenes/batchScenes';
import { CARD_SCENES } from './scenes/cardScenes';
import { FORM_SCENES } from './scenes/formScenes';
import { LIST_SCENES } from './scenes/listScenes';
import { SCAN_SCENES } from './scenes/scanScenes';
import { SteppedClock } from './SteppedClock';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../output/screenshots');
const SCENES = [
  ...ACCOUNT_SCENES,
  ...SCAN_SCENES,
  ...CARD_SCENES,
  ...FORM_SCENES,
  ...BATCH_SCENES,
  ...LIST_SCENES,
];
const SETTLE_MS = 450;
const RENDER_MS = 60;
const STEP_TIMEOUT_MS = 60_000;
const VARIANTS = ['light', 'dark', 'large'] as const;

interface Device {
  name: string;
  language: Language;
  size: { width: number; height: number };
}

const DEVICES: Device[] = (['en', 'el'] as const).flatMap(language => [
  { name: `${language}-390`, language, size: { width: 390, height: 844 } },
  { name: `${language}-320`, language, size: { width: 320, height: 568 } },
]);

/** The page's clock is stopped meanwhile, so that all three screenshots show the same moment. */
async function captureVariants(page: Page, device: Device, fileName: string): Promise<void> {
  for (const variant of VARIANTS) {
    await page.emulateMedia({ colorScheme: variant === 'dark' ? 'dark' : 'light' });
    await page.waitForTimeout(RENDER_MS);
    await emulateLargeText(page, variant === 'large');
    // A changed layout is measured in a timer.
    await page.waitForTimeout(RENDER_MS);
    await page.clock.runFor(1);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${device.name}-${variant}`, fileName),
    });
  }
  await emulateLargeText(page, false);
}

/** Resolves to the scene's errors. */
async function playScene(
  browser: Browser,
  url: string,
  device: Device,
  scene: Scene,
): Promise<string[]> {
  const { page, errors } = await openPhone(browser, url, {
    ...scene.phoneOptions,
    size: device.size,
    locale: device.language === 'el' ? 'el-GR' : 'en-GB',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const clock = await SteppedClock.install(page);
  const prefix = String(SCENES.indexOf(scene)).padStart(2, '0');
  let captureCount = 0;
  try {
    await scene.play(new PhoneDriver(page, device.language), async (name, settleMs = SETTLE_MS) => {
      const fileName = `${prefix}${String.fromCharCode(97 + captureCount++)}-${name}.png`;
      await clock.runStopped(settleMs, () => captureVariants(page, device, fileName));
    });
  } catch (error) {
    errors.push(String(error));
  }
  await clock.stopStepping();
  await page.close();
  return errors.map(error => `${device.name} ${scene.name}: ${error}`);
}

/** `--device en-390` and `--scene batch` are regular expressions for the names to keep. */
async function takeScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { device: { type: 'string', default: '' }, scene: { type: 'string', default: '' } },
  });
  const devices = DEVICES.filter(({ name }) => new RegExp(values.device).test(name));
  const scenes = SCENES.filter(({ name }) => new RegExp(values.scene).test(name));
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const preview = await startPreview('production');
  const browser = await launchChromium();
  const limitScenes = createLimiter(availableParallelism());

  const errors = await Promise.all(
    devices.flatMap(device =>
      scenes.map(scene => limitScenes(() => playScene(browser, preview.url, device, scene))),
    ),
  );
  for (const device of devices) {
    await Promise.all(
      VARIANTS.map(variant =>
        writeContactSheets(browser, path.join(OUTPUT_DIRECTORY, `${device.name}-${variant}`)),
      ),
    );
  }
  await browser.close();
  await preview.close();

  errors.flat().forEach(error => console.error(error));
  console.log(`Screenshots and contact sheets are in ${path.relative('.', OUTPUT_DIRECTORY)}`);
  process.exitCode = errors.flat().length > 0 ? 1 : 0;
}

void takeScreenshots();
