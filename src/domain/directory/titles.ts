// The app titles a document after its project, and a project after its street or its client.
import type { ClientFields } from './client';
import { firstLineOf, type ProjectFields } from './project';
import { fold } from './search-text';

/** Shorter words, such as "Mr" or "de", tell nothing about a client. */
export const SHORTEST_NAME = 3;
/** What parts words, as the inside of a character class. */
export const WORD_BREAKS = `\\s,.:;!?'’"()/&+–-`;
export const WORD = new RegExp(`[^${WORD_BREAKS}]+`, 'g');

/** True of "12 Mill Lane" and of "Extra work: 12 Mill Lane". */
export function isMadeFrom(title: string, name: string): boolean {
  return title === name || title.endsWith(`: ${name}`);
}

/** The title with the project's present name, if it was made from a former one. */
export function retitled(title: string, formerNames: readonly string[], name: string): string {
  if (isMadeFrom(title, name)) return title;
  const former = formerNames.find((source) => isMadeFrom(title, source));
  return former ? title.slice(0, -former.length) + name : title;
}

/** Whether a title would tell someone else who this client is. */
export function namesClient(title: string, client: Pick<ClientFields, 'name' | 'company'>) {
  const inTitle = new Set(wordsOf(title));
  const words = wordsOf(`${client.name} ${client.company}`);
  const telling = words.filter((word) => word.length >= SHORTEST_NAME);
  return telling.some((word) => inTitle.has(word)) || holds(title, client.name);
}

/** Whether the title has all of this name in it, as whole words. */
export function holds(title: string, name: string): boolean {
  const words = wordsOf(name);
  return words.length > 0 && ` ${wordsOf(title).join(' ')} `.includes(` ${words.join(' ')} `);
}

export function wordsOf(text: string): string[] {
  return fold(text).match(WORD) ?? [];
}

type Naming = Pick<ProjectFields, 'name' | 'siteAddress'> & { clientName: string };

/** A name that was only the street or the client follows them, unless the user has typed another. */
export function followedName(before: Naming, after: Naming): string {
  if (after.name !== before.name) return after.name;
  if (before.name === before.clientName) return after.clientName;
  if (before.name === firstLineOf(before.siteAddress)) {
    return firstLineOf(after.siteAddress) || before.name;
  }
  return before.name;
}
