import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { launchChromium } from '../../../dev/browser/launchChromium';
import { openPage } from '../../../dev/browser/openPage';
import { openPhone } from '../../../dev/browser/openPhone';
import { startPreview } from '../../../dev/browser/startPreview';

const ACTION_TIMEOUT_MS = 60_000;

/**
 * Runs the preview and Chromium for the tests of one file. Each opener takes the test's context,
 * closes its page after the test, and fails the test on a console error.
 */
export function setUpBrowser(getChromiumOptions = async () => ({})) {
  let preview;
  let browser;

  before(async () => {
    preview = await startPreview();
    browser = await launchChromium(await getChromiumOptions());
  });

  after(async () => {
    await browser?.close();
    await preview?.close();
  });

  function watchPage(context, { page, errors }) {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.after(async () => {
      await page.close();
      assert.deepEqual(errors, []);
    });
    return page;
  }

  return {
    openPhonePage: async (context, options = {}) =>
      watchPage(context, await openPhone(browser, preview.url, options)),
    openIndexPage: async context =>
      watchPage(
        context,
        await openPage(browser, preview.url, { viewport: { width: 1440, height: 900 } }),
      ),
  };
}
