import { parseArgs } from 'node:util';

import { PRICELIST_KINDS } from '@/domain/catalogue/pricelist';
import { CURRENCY_CODES } from '@/domain/numbers/currency';
import { COLUMN_ROLES, type ImportChoices } from '@/import';

import { oneOf, readColumnPairs, readPercent, Stop } from './command';

const USAGE = `Usage: npm run -s pricelist -- FILE… [options]
  --kind service|material|product   what the list holds (default: service)
  --keep-units                      keep the units that the app does not know
  --unit u                          the unit of rows that have none
  --sheet 2                         the sheet, by number or by name; all for every table
  --columns code=A,price=F          the columns that are not found, or found wrong; - for none
  --decimal ,                       the decimal mark of numbers such as 1.250
  --title-discount take|leave       what to do with a discount that a title names
  --tax-included 20                 the rate of tax that the prices include; 0 for none
  --currency GBP                    the business's currency
  --rate EUR=0.85,USD=0.8           what one of each is worth in it
  --encoding windows-1250           the encoding of a CSV file
  --groups 01,02                    the product groups to take of a DATANORM or BC3 catalogue
  --region Madrid                   the region whose prices to take of a BC3 price base`;

export function readOptions(args: string[]) {
  const { values, positionals } = parse(args);
  if (positionals.length === 0) throw new Stop(USAGE);
  const choices: ImportChoices = {
    kind: oneOf('--kind', PRICELIST_KINDS, values.kind ?? 'service'),
    keepUnits: values['keep-units'],
    defaultUnit: values.unit?.trim(),
    columns: values.columns === undefined ? undefined : readColumns(values.columns),
    decimalMark:
      values.decimal === undefined
        ? undefined
        : oneOf('--decimal', ['.', ','] as const, values.decimal),
    noteDiscounts:
      values['title-discount'] === undefined
        ? undefined
        : oneOf('--title-discount', ['take', 'leave'], values['title-discount']) === 'take',
    encoding: values.encoding,
    taxIncluded:
      values['tax-included'] === undefined
        ? undefined
        : readPercent('--tax-included', values['tax-included']),
    rates: values.rate === undefined ? undefined : readRates(values.rate),
  };
  const currency = values.currency === undefined ? undefined : readCurrency(values.currency);
  const catalogue = { groups: values.groups?.split(','), region: values.region };
  return { files: positionals, sheet: values.sheet, choices, catalogue, currency };
}

function parse(args: string[]) {
  const text = { type: 'string' } as const;
  const options = {
    kind: text,
    unit: text,
    sheet: text,
    columns: text,
    decimal: text,
    encoding: text,
    currency: text,
    rate: text,
    groups: text,
    region: text,
    'tax-included': text,
    'title-discount': text,
  };
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: { ...options, 'keep-units': { type: 'boolean' } },
    });
  } catch (error) {
    throw new Stop(`${(error as Error).message}\n${USAGE}`);
  }
}

function readColumns(text: string): ImportChoices['columns'] {
  const pairs = readColumnPairs(text, COLUMN_ROLES);
  return Object.fromEntries(
    pairs.map(([role, index]) => [role, index === null ? null : { index }]),
  );
}

function readCurrency(text: string): string {
  const code = text.toUpperCase();
  if (!CURRENCY_CODES.includes(code)) throw new Stop(`"${text}" is no currency code, as GBP is.`);
  return code;
}

function readRates(text: string): ImportChoices['rates'] {
  return Object.fromEntries(
    text.split(',').map((pair) => {
      const [, code = '', digits = ''] = /^\s*(\w+)=(\d+(?:\.\d+)?)\s*$/.exec(pair) ?? [];
      if (!Number(digits)) throw new Stop(`--rate takes pairs such as EUR=0.85, not "${pair}".`);
      return [readCurrency(code), digits];
    }),
  );
}
