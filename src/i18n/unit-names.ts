import { isBuiltInUnit, OFFERED_UNITS, type Unit } from '@/domain/catalogue/units';
import { ONE_UNIT, type Quantity } from '@/domain/numbers/decimal';

import type { Translate } from './translator';

/**
 * Names a unit, in the plural where a quantity asks for it. Each language lists its words that have
 * one, such as "day/days". Symbols, and words that it does not list, stay as they are.
 */
export function createUnitNames(locale: string, t: Translate) {
  let plurals: Map<string, string> | undefined;
  let rules: Intl.PluralRules | undefined;

  function pluralOf(name: string): string | undefined {
    plurals ??= new Map(
      t('units.plurals')
        .split(', ')
        .map((pair) => pair.toLowerCase().split('/') as [string, string]),
    );
    // The first letter keeps its case. A word in capitals is a supplier's code.
    const initial = name.charAt(0);
    const plural = plurals.get(initial.toLowerCase() + name.slice(1));
    return plural && initial + plural.slice(1);
  }

  return (unit: Unit, quantity?: Quantity): string => {
    const known = isBuiltInUnit(unit) ? unit : OFFERED_UNITS.find((offered) => offered === unit);
    const name = known ? t(`units.${known}`) : unit;
    const plural = quantity !== undefined && pluralOf(name);
    if (!plural) return name;
    rules ??= new Intl.PluralRules(locale);
    return rules.select(Math.abs(quantity) / ONE_UNIT) === 'one' ? name : plural;
  };
}
