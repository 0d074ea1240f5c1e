import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 6;
const SHEET_IMAGE_COUNT = 12;

const SHEET_STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 10px;
    margin: 0; padding: 10px; background: #8a93a3; font: 600 17px sans-serif; }
  figure { margin: 0 } img { display: block; margin-top: 4px; border-radius: 14px }`;

/** Writes `<imageDirectory>-1.png` and so on, each a grid of the directory's screenshots. */
export async function writeContactSheets(browser: Browser, imageDirectory: string): Promise<void> {
  const fileNames = (await readdir(imageDirectory)).sort();
  const page = await browser.newPage();
  for (let index = 0; index * SHEET_IMAGE_COUNT < fileNames.length; index++) {
    const sheetNames = fileNames.slice(index * SHEET_IMAGE_COUNT, (index + 1) * SHEET_IMAGE_COUNT);
    const figures = await Promise.all(
      sheetNames.map(async fileName => {
        const data = await readFile(path.join(imageDirectory, fileName), 'base64');
        return `<figure>${path.parse(fileName).name}<img src="data:image/png;base64,${data}"></figure>`;
      }),
    );
    await page.setContent(`<style>${SHEET_STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: `${imageDirectory}-${index + 1}.png` });
  }
  await page.close();
}
