export const factoryState = () => ({
  locale: 'en-US',
  /** Set apart from the locale, as some phones allow. */
  region: null,
  currency: 'USD',
  canShare: true,
  canMail: true,
  /** What iOS's mail composer answers. Android's always answers "sent". */
  mailStatus: 'sent',
  diskFull: false,
  offeredFiles: [],
  /** Each is { name, bytes, mimeType }. */
  sharedFiles: [],
  /** Each is the composer's options, with attachments as { name, bytes }. */
  mails: [],
  /** The options, HTML included, of each page printed or made into a PDF. */
  printed: [],
  datePicker: null,
});

export const device = factoryState();
