import { toEnglish } from '../screen';
import { findRow, firstDifference, linesOf } from '../stored';
import { isSameAmount, shownTotal, storedTotal } from './screen';

const BUILDERS_WORDS = /\b(costs?|margin|markup|agree again|keep the discount|anyway|set up)\b/i;

/** Prices and discounts. An option's choice is left out, since that is the client's to make. */
function termsOf(tables, id) {
  const { discount_rate, discount_amount } = findRow(tables.documents, id);
  const lines = linesOf(tables, id).map((line) => {
    const { id: lineId, quantity, unit_price, cost } = line;
    return { id: lineId, quantity, unit_price, cost };
  });
  return [{ id, discount_rate, discount_amount }, ...lines];
}

/** From client view the client can choose, read and sign. Nothing leads to a price or a cost. */
export const clientsHands = () => async (step) =>
  (step.before.screen.route === 'ClientView' && (await faultOfStep(step))) ||
  (step.after.screen.route === 'ClientView' && faultOfScreen(step));

async function faultOfStep({ action, before, after, read }) {
  const { documentId: id } = before.screen;
  const handsBack = action.place === 'banner' || /^(back|open)$/.test(action.kind);
  if (!handsBack && (after.screen.route !== 'ClientView' || after.screen.documentId !== id)) {
    return `Client view led to ${after.screen.route}.`;
  }
  const change = firstDifference(termsOf(before.tables, id), termsOf(after.tables, id));
  if (change) return `In client view ${change}.`;

  const [wasSigned, isSigned] = [before, after].map(
    ({ tables }) => findRow(tables.documents, id).signature,
  );
  if (isSigned && !wasSigned) {
    const [shown, signed] = [shownTotal(before), await storedTotal(read, id)];
    if (!isSameAmount(shown, signed)) return `The client saw ${shown} and signed ${signed}.`;
  }
}

function faultOfScreen({ before, after: { screen, tables } }) {
  const [{ language, costs_hidden }] = tables.settings;
  if (!costs_hidden) return 'Client view is open while costs are not hidden.';
  if (before.screen.route !== 'ClientView' && screen.toasts.length > 0) {
    return `A toast followed the client in: "${screen.toasts[0]}".`;
  }
  const number = screen.controls.find(({ keys }) => /^(decimal|numeric)$/.test(keys));
  if (number) return `The client can type in ${number.name}.`;
  const asked = [...(screen.dialog ?? []), ...screen.controls.map(({ name }) => name)];
  const slip = asked.find((text) => BUILDERS_WORDS.test(toEnglish(text, language)));
  if (slip) return `The client is shown "${slip}".`;
}
