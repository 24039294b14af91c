import { toByteArray } from 'base64-js';
import { printToFileAsync } from 'expo-print';

import type { Deliver, OutgoingPage, ShareOutcome } from './outgoing';

export async function printPdf(page: OutgoingPage, deliver: Deliver): Promise<ShareOutcome> {
  const { name, html, width, height, margin } = page;
  // Only iOS reads these. Android takes the margins from the page's own style sheet.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { base64 } = await printToFileAsync({
    html,
    width,
    height,
    margins,
    // Android would otherwise enlarge the page's text as the phone's is.
    textZoom: 100,
    // Expo Go on Android may not read the file that this writes.
    base64: true,
  });
  if (!base64) throw new Error('The PDF is empty');
  return deliver({ name, bytes: toByteArray(base64), type: 'application/pdf' });
}
