import { TEXT_LIMITS } from '@/domain/text';
import type { Row } from '@/spreadsheet/read/cells';

import { filledTexts, hasLetter } from '../../table/cell-kind';
import { createCurrencyReader, currenciesInWords } from '../../table/currencies';
import type { Table } from '../../table/table';
import type { Columns } from './columns/columns';
import type { Phrases } from './words/phrases';
import { ANY_BILL, CLIENT_LABEL, PROJECT_LABEL } from './words/words';

const ROWS_SEARCHED = 40;
const SHORTEST_TITLE = 8;

/** From the rows above the tables and on cover sheets. */
export function findTitle(rows: Row[]): { title: string; client: string } {
  const texts = rows.slice(0, ROWS_SEARCHED).map(({ cells }) => filledTexts(cells));
  const labelled = (label: Phrases) => {
    for (const row of texts) {
      for (const [at, text] of row.entries()) {
        const [name = '', ...rest] = text.split(':');
        const value =
          label.is(name.slice(0, ROWS_SEARCHED)) && (rest.join(':').trim() || row[at + 1]);
        if (value) return value;
      }
    }
    return undefined;
  };
  const isTitle = (text: string) =>
    text.length >= SHORTEST_TITLE &&
    text.length <= TEXT_LIMITS.line &&
    hasLetter(text) &&
    !text.includes(':') &&
    !ANY_BILL.is(text);
  const onOneLine = (text = '') =>
    text.trim().split('\n')[0]!.replace(/\s+/g, ' ').trim().slice(0, TEXT_LIMITS.line);
  return {
    title: onOneLine(labelled(PROJECT_LABEL) ?? texts.flat().find(isTitle)),
    client: onOneLine(labelled(CLIENT_LABEL)),
  };
}

/** The one currency that the headers of the money columns name, or else their last cells. */
export function findCurrency({ body }: Table, { rate, amount }: Columns): string | null {
  const money = [rate, amount].flatMap((found) => found?.column ?? []);
  const inCell = createCurrencyReader();
  const named = [
    ...money.map(({ header }) => currenciesInWords(header)),
    ...body
      .slice(-ROWS_SEARCHED)
      .flatMap(({ cells }) => money.map(({ index }) => inCell(cells[index]))),
  ].find(({ length }) => length > 0);
  return named?.length === 1 ? named[0]! : null;
}
