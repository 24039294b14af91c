import { readFileSync } from 'node:fs';

import { device, launchApp, see, tap } from './app';

export const fixture = (name) => readFileSync(`${__dirname}/pricelists/${name}`);

export async function openPricelists() {
  await launchApp();
  await tap(/Pricelists/);
}

/** From Pricelists to the preview of a file: the content given, or the fixture of that name. */
export async function previewFile(name, content = fixture(name), mimeType) {
  device.offerFile(name, content, mimeType);
  await tap('Import');
  await see('Import preview');
}

/** Imports CSV text as the list "Rates", and opens it. */
export async function openRates(csv) {
  await openPricelists();
  await previewFile('rates.csv', csv);
  await tap('Confirm');
  await tap(/^Rates/);
}
