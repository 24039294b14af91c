// Prints the example estimate as the app does, and keeps its page as a picture for the README.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { imageShape } from '@/domain/directory/logo';
import { toHtml } from '@/export/html/html';
import { buildPrintable } from '@/export/printable/build';
import { createLocale } from '@/i18n/locale';

import { chromiumOptions } from './lib/chromium';
import { EXAMPLE_CONTEXT, exampleEstimate } from './lib/example-estimate';

async function drawEstimate() {
  const mark = readFileSync('public/icon-192.png');
  const shape = imageShape(mark);
  const printable = buildPrintable(exampleEstimate(), EXAMPLE_CONTEXT, createLocale('en', 'GB'));

  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  await page.setContent(toHtml(printable, shape && { ...shape, base64: mark.toString('base64') }));
  const input = await page.pdf({ preferCSSPageSize: true });
  await browser.close();
  execFileSync('pdftoppm', ['-png', '-r', '110', '-singlefile', '-', 'docs/images/estimate'], {
    input,
  });
}

void drawEstimate();
