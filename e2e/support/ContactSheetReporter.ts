import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { CAPTURE_ANNOTATION, SCREENSHOT_DIRECTORY } from './capture';
import { getLaunchOptions } from './chromium';

const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 8;
const README_SHEET_NAME = 'en-readme';

function createSheetHtml(imagePaths: string[], hasCaptions: boolean): string {
  const figures = imagePaths.map(
    imagePath => `<figure>
      ${hasCaptions ? `<figcaption>${path.basename(imagePath, '.png')}</figcaption>` : ''}
      <img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}">
    </figure>`,
  );
  return `<style>
    body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); margin: 0;
      padding: 8px; background: #dde3df; font: bold 15px/24px sans-serif; }
    figure { margin: 8px; }
    img { display: block; border-radius: 24px; }
  </style>${figures.join('')}`;
}

/** Combines the captures of a run into sheets, one series per variant and area. */
export default class ContactSheetReporter implements Reporter {
  private readonly imagePathsBySheetName = new Map<string, string[]>();

  onTestEnd(_test: TestCase, result: TestResult): void {
    for (const { type, description: imagePath } of result.annotations) {
      if (type === CAPTURE_ANNOTATION && imagePath) {
        const directory = path.relative(SCREENSHOT_DIRECTORY, path.dirname(imagePath));
        const sheetName = directory.replaceAll(path.sep, '-');
        const imagePaths = this.imagePathsBySheetName.get(sheetName) ?? [];
        this.imagePathsBySheetName.set(sheetName, [...imagePaths, imagePath]);
      }
    }
  }

  async onEnd(): Promise<void> {
    const browser = await chromium.launch(getLaunchOptions());
    const page = await browser.newPage();
    for (const [sheetName, imagePaths] of this.imagePathsBySheetName) {
      const isForReadme = sheetName === README_SHEET_NAME;
      for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
        const sheetPath = isForReadme
          ? path.join(ROOT_DIRECTORY, 'docs/screenshots.png')
          : path.join(SCREENSHOT_DIRECTORY, `${sheetName}-${start / IMAGES_PER_SHEET + 1}.png`);
        const sheetImagePaths = imagePaths.slice(start, start + IMAGES_PER_SHEET);
        await page.setContent(createSheetHtml(sheetImagePaths, !isForReadme));
        await page.locator('body').screenshot({ path: sheetPath });
        console.log(`Contact sheet: ${sheetPath}`);
      }
    }
    await browser.close();
  }
}
