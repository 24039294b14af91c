export interface OutgoingFile {
  name: string;
  bytes: Uint8Array;
  /** The MIME type. */
  type: string;
}

/** `unknown` is a dialog that closes alike whether or not anything was sent. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unavailable' | 'unknown';
