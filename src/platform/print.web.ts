import type { Deliver, OutgoingPage, ShareOutcome } from './outgoing';

const FRAME_ID = 'printed-page';

/** A browser makes a PDF only in its print dialog, so there is no file to deliver. */
export async function printPdf(
  { name, html }: OutgoingPage,
  _deliver: Deliver,
): Promise<ShareOutcome> {
  // The frame stays until the next time, as a phone's browser still reads it after print() returns.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    inert: true,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // The dialog names the file after the tab.
  const { title } = document;
  document.title = name.replace(/\.pdf$/, '');
  frame.contentWindow?.print();
  document.title = title;
  return 'unknown';
}
