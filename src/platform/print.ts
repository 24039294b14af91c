import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Deliver, OutgoingPage, ShareOutcome } from './outgoing';

export async function printPdf(page: OutgoingPage, deliver: Deliver): Promise<ShareOutcome> {
  const { name, html, width, height, margin } = page;
  // Only iOS reads these. Android takes the margins from the page's own style sheet.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const printed = new File((await printToFileAsync({ html, width, height, margins })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  return deliver({ name, bytes, type: 'application/pdf' });
}
