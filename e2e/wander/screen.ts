import { STRINGS } from '@/i18n/strings';

import { addressOf, readPaths } from '../tour/routes';

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const english = new Map(flatten(STRINGS.en()));
const inEnglish = Object.fromEntries(
  Object.entries(STRINGS).map(([language, load]) => [
    language,
    new Map(flatten(load()).map(([key, text]) => [text, english.get(key) ?? text])),
  ]),
);

/** The wanderer may change the language, while its weights and checks are written in English. */
export const toEnglish = (text, language) => inEnglish[language]?.get(text) ?? text;

/** Returns a function that adds the route, its parameters and English names to what the page saw. */
export async function screenReader() {
  const routes = Object.entries(await readPaths()).map(([route, path]) => ({
    route,
    parts: path.split('/'),
    pattern: addressOf(path),
  }));

  return (screen, language) => {
    const { route, parts } = routes.find(
      ({ route: name, pattern }) => name !== 'Home' && pattern.test(`?${screen.address}`),
    ) ?? { route: 'Home', parts: [] };
    const values = screen.address.split('?')[0].split('/').slice(1);
    const params = Object.fromEntries(
      parts.flatMap((part, at) => (part[0] === ':' ? [[part.match(/\w+/)[0], values[at]]] : [])),
    );
    return {
      ...screen,
      route,
      params,
      documentId: parts[0] === 'documents' ? params.id : undefined,
      controls: screen.controls.map((control, index) => ({
        ...control,
        index,
        english: toEnglish(control.name, language),
      })),
    };
  };
}
