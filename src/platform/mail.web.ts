import type { Mail, OutgoingFile, ShareOutcome } from './outgoing';

/** A mailto: link cannot carry a file. */
export const ATTACHES_TO_MAIL: boolean = false;

export async function mailFile(_mail: Mail, _file: OutgoingFile): Promise<ShareOutcome> {
  return 'unavailable';
}
