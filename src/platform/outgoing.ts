export interface OutgoingFile {
  name: string;
  bytes: Uint8Array;
  /** The MIME type. */
  type: string;
}

/** `unknown` is a dialog that closes alike whether or not anything was sent. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unavailable' | 'unknown';

/** A page to be made into a PDF. Sizes are in points. */
export interface OutgoingPage {
  name: string;
  html: string;
  width: number;
  height: number;
  margin: number;
}

export interface Mail {
  to: string;
  subject: string;
  body: string;
}

export type Deliver = (file: OutgoingFile) => Promise<ShareOutcome>;
