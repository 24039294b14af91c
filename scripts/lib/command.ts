import { DECIMALS, parseDecimal, type Percent } from '@/domain/numbers/decimal';
import { columnIndex } from '@/spreadsheet/read/column-letters';

/** Ends the command with its message. */
export class Stop extends Error {}

/** One row of the list to a line. */
export function toJson(result: object): string {
  const value = (part: unknown) =>
    Array.isArray(part) && part.length > 0
      ? `[\n${part.map((row) => `    ${JSON.stringify(row)}`).join(',\n')}\n  ]`
      : JSON.stringify(part);
  return `{\n${Object.entries(result)
    .map(([key, part]) => `  "${key}": ${value(part)}`)
    .join(',\n')}\n}`;
}

export function oneOf<T extends string>(option: string, allowed: readonly T[], value: string): T {
  const found = allowed.find((each) => each.toLowerCase() === value.toLowerCase());
  if (found) return found;
  throw new Stop(
    `${option} takes ${allowed.map((each) => `"${each}"`).join(' or ')}, not "${value}".`,
  );
}

/** Each role with its column's index, or with null for none. */
export function readColumnPairs<Role extends string>(text: string, roles: readonly Role[]) {
  return text.split(',').map((pair) => {
    const [, role = '', letters] = /^\s*(\w+)=([a-z]{1,2}|-)\s*$/i.exec(pair) ?? [];
    if (!letters) throw new Stop(`--columns takes pairs such as unit=F, not "${pair}".`);
    return [
      oneOf('--columns', roles, role),
      letters === '-' ? null : columnIndex(letters),
    ] as const;
  });
}

export function readPercent(option: string, text: string): Percent {
  const [, digits] = /^(\d{1,2}(?:[.,]\d{1,3})?) ?%?$/.exec(text) ?? [];
  if (!digits) throw new Stop(`${option} takes a rate such as 20 or 5.5, not "${text}".`);
  return Number(parseDecimal(digits.replace(',', '.'), DECIMALS.percent));
}
