import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { cacheFile } from './cache-file';
import type { Mail, OutgoingFile, ShareOutcome } from './outgoing';

export const ATTACHES_TO_MAIL: boolean = true;

export async function mailFile(
  { to, subject, body }: Mail,
  file: OutgoingFile,
): Promise<ShareOutcome> {
  if (!(await isAvailableAsync())) return 'unavailable';
  const attachments = [await cacheFile(file)];
  const { status } = await composeAsync({ recipients: to ? [to] : [], subject, body, attachments });
  // Android answers "sent" whatever the user did.
  if (Platform.OS === 'android' || status === MailComposerStatus.UNDETERMINED) return 'unknown';
  return status === MailComposerStatus.SENT ? 'shared' : 'cancelled';
}
