import { priceDocument } from '@/domain/pricing/pricing';
import { LANGUAGES } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import { STRINGS } from '@/i18n/strings';
import { getDocument } from '@/store/documents/read';

import { toEnglish } from '../screen';
import { findRow } from '../stored';

const { format } = createLocale('en', 'US');

/** No error is logged, and no word of the program's own reaches the screen. */
export const noErrors =
  () =>
  ({ action, after: { screen, tables }, faults }) => {
    const isDeadEnd = screen.text.startsWith(
      STRINGS[tables.settings[0].language]().backup.screen.gone,
    );
    if (isDeadEnd && action.kind === 'tap' && action.place !== 'banner')
      return 'A tap led to "Not found".';
    const shown = [screen.title, screen.text, screen.dialog, screen.toasts].join(' ');
    const slip = /.{0,30}(\bNaN\b|\bundefined\b|\[object |\{\{).{0,30}/.exec(shown);
    return faults[0] ?? (slip && `The screen reads "${slip[0]}".`);
  };

export const fieldsKeepKeys =
  () =>
  ({ action: { kind, name, text }, after: { held } }) =>
    kind === 'type' && held !== text && `"${text}" was typed in ${name}, which holds "${held}".`;

/** The sign and digits alone, which are the same in every language. */
const digitsOf = (figure) => (/[-−]/.test(figure) ? '-' : '') + figure.replace(/\D/g, '');

/** The figure beside "Total", in whichever language the screen speaks. */
export function shownTotal({ screen }) {
  const pairs = screen.figures.map((figure) => /^(\p{L}+) (.*\d.*)$/u.exec(figure) ?? []);
  const isTotal = (label) => LANGUAGES.some((language) => toEnglish(label, language) === 'Total');
  return pairs.findLast(([, label]) => isTotal(label))?.[2];
}

export async function storedTotal(read, id) {
  const { header, lines } = await read(getDocument, id);
  return format.money(priceDocument(lines, header).total, header);
}

export const isSameAmount = (a, b) => digitsOf(a) === digitsOf(b);

/** The total in the editor and in client view is the stored lines' total. */
export const totalOnScreen =
  () =>
  async ({ after, read }) => {
    const { route, documentId } = after.screen;
    if (!/^(Editor|ClientView)$/.test(route) || !findRow(after.tables.documents, documentId))
      return;
    const shown = shownTotal(after);
    if (shown === undefined) return route === 'ClientView' && 'Client view shows no total.';
    const stored = await storedTotal(read, documentId);
    if (!isSameAmount(shown, stored))
      return `The screen says ${shown}, the stored lines ${stored}.`;
  };
