import type { Locale } from '@/i18n/locale';
import { type Question, Refusal } from '@/import';
import { CatalogueRefusal } from '@/import/formats/catalogue';

/** What the preview asks, and the command prints. `own` is the business's currency. */
export function questionText(question: Question, { t, format }: Locale, own = ''): string {
  switch (question.kind) {
    case 'sameItems':
      return t('import.question.sameItems', { sheets: question.sheets.join(', ') });
    case 'lostSheet':
      return t('import.question.lostSheet', { was: question.was });
    case 'changedColumn':
      return t('import.question.changedColumn', {
        role: t(`import.role.${question.role}`),
        was: question.was,
      });
    case 'discountTaken':
    case 'ownDiscount': {
      const { kind, discount, sheet } = question;
      const price = kind === 'discountTaken' ? question.price : '';
      const text = t(`import.question.${kind}`, { price, discount: discount.header });
      return sheet ? `${t('pricelists.preview.onSheet', { sheet: sheet.name })}. ${text}` : text;
    }
    case 'noteDiscount':
      return t('import.question.noteDiscount', { text: question.text });
    case 'decimal': {
      const { row, text, readings } = question;
      const [point, comma] = [readings['.'], readings[',']].map((digits) =>
        digits.replace('.', format.decimalMark),
      );
      return t('import.decimalQuestion', { row, text, point, comma });
    }
    case 'taxIncluded':
    case 'gross':
      return t(`import.question.${question.kind}`, { text: question.text });
    case 'rate':
      return t('import.question.rate', { currency: question.currency, own });
    case 'currencies':
      return t('import.question.currencies', { currencies: question.currencies.join(', ') });
  }
}

/** Why files cannot be imported. Undefined for an error that is no refusal. */
export function refusalText(error: unknown, t: Locale['t']): string | undefined {
  if (error instanceof CatalogueRefusal) return t(`pricelists.trade.refusal.${error.code}`);
  if (!(error instanceof Refusal)) return undefined;
  return t(`import.refusal.${error.code}`, { format: error.format });
}
