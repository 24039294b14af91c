import type { ClientFields } from '../directory/client';
import { firstLineOf } from '../directory/project';
import { fold } from '../directory/search-text';
import { SHORTEST_NAME, WORD, WORD_BREAKS, wordsOf } from '../directory/titles';
import { LEFT_OUT } from '../text';

export interface Job {
  client: Pick<ClientFields, 'name' | 'company' | 'address' | 'phone' | 'email'>;
  siteAddress: string;
}

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const LEFT_OUT_TWICE = new RegExp(`(${escaped(LEFT_OUT)})(\\s*\\1)+`, 'g');

/** Finds a name as whole words, in any case. */
export function phrase(name: string, flags = 'i'): RegExp {
  return new RegExp(`(?<![^${WORD_BREAKS}])${escaped(name.trim())}(?![^${WORD_BREAKS}])`, flags);
}

/**
 * Takes out of a text whatever tells whose job it was. One word of the client's name counts only with
 * a capital, and not if the job's items use it too: Ann Wood's "Wood floor" gives nothing away.
 */
export function withoutClient({ client, siteAddress }: Job, tradeText: string) {
  const streets = [siteAddress, client.address].map(firstLineOf);
  const unnumbered = streets.map((street) => street.replace(/^\d+\S*\s+|[\s,]+\d+\S*$/g, ''));
  const phrases = [
    client.email,
    client.phone,
    client.company,
    client.name,
    ...streets,
    ...unnumbered,
  ]
    .filter((name) => name.trim().length >= SHORTEST_NAME)
    .map((name) => phrase(name, 'gi'));
  const tradeWords = new Set(wordsOf(tradeText));
  const names = wordsOf(client.name).filter(
    (word) => word.length >= SHORTEST_NAME && !tradeWords.has(word),
  );
  const isName = (word: string) => word !== word.toLowerCase() && names.includes(fold(word));

  return (text: string): string =>
    phrases
      .reduce((rest, name) => rest.replace(name, LEFT_OUT), text)
      .replace(WORD, (word) => (isName(word) ? LEFT_OUT : word))
      .replace(LEFT_OUT_TWICE, LEFT_OUT);
}

/** Gives the test of whether a text tells whose job it was. */
export function tellsOf(job: Job) {
  const scrub = withoutClient(job, '');
  return (text: string) => scrub(text) !== text;
}
