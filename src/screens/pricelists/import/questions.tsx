import CircleHelp from 'lucide-react-native/icons/circle-question-mark';

import { useSettings } from '@/data/reads';
import type { Question } from '@/import';
import { columnTitle } from '@/parts/preview/choices';
import type { ButtonProps } from '@/ui/controls/button';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

import { type Draft, withNoteDiscount, withRole } from './draft';
import { questionText } from './question-text';
import { useChoosers } from './use-choosers';

/** Up to this many sheets are answers in themselves; more go into a chooser. */
const SHEETS_NAMED = 3;

/** What only the user can settle. Confirm waits for these. */
export function Questions({ draft }: { draft: Draft }) {
  return draft.preview.questions.map((question, index) => (
    <QuestionBanner key={index} draft={draft} question={question} />
  ));
}

function QuestionBanner({ draft, question }: { draft: Draft; question: Question }) {
  const locale = useLocale();
  const { currency } = useSettings();
  const answers = useAnswers(draft, question);
  return (
    <Banner icon={CircleHelp} title={questionText(question, locale, currency)} actions={answers} />
  );
}

function useAnswers(draft: Draft, question: Question): ButtonProps[] {
  const { preview, choices, choose, openStep } = draft;
  const { t, format } = useLocale();
  const settings = useSettings();
  const { chooseSheet } = useChoosers(choose);
  const answer = (label: string, changes: Parameters<typeof choose>[0]) => ({
    label,
    onPress: () => choose(changes),
  });
  const enter = (rate: 'enterTax' | 'enterRate') => ({
    label: t(`import.answer.${rate}`),
    onPress: () => openStep('rates'),
  });

  switch (question.kind) {
    case 'sameItems':
    case 'lostSheet': {
      const tables = [preview.sheet, ...preview.moreSheets, ...preview.otherSheets];
      const sheets = preview.sheets.filter(({ name }) => tables.includes(name));
      return [
        ...(sheets.length > SHEETS_NAMED
          ? [{ label: t('pricelists.preview.chooseSheet'), onPress: () => chooseSheet(sheets) }]
          : sheets.map(({ name }) => answer(name, { sheet: name, moreSheets: undefined }))),
        { label: t('import.answer.severalSheets'), onPress: () => openStep('sheets') },
      ];
    }
    case 'changedColumn': {
      const column = preview.columns.find(({ role }) => role === question.role);
      const keep = column
        ? t('import.answer.useColumn', { column: columnTitle(column) })
        : t('import.answer.noColumn');
      return [
        { label: t('pricelists.preview.chooseColumns'), onPress: () => openStep('columns') },
        answer(keep, withRole(draft, column, question.role)),
      ];
    }
    case 'discountTaken':
    case 'ownDiscount': {
      const { kind, discount, sheet } = question;
      const taking = (isTakenOff: boolean) =>
        sheet
          ? { sheetDiscounts: { ...choices.sheetDiscounts, [sheet.key]: isTakenOff } }
          : {
              columns: { ...choices.columns, discount: isTakenOff ? discount : null },
              // Otherwise "no" would not reach a column that last time's file lacked.
              last: { ...choices.last, columns: undefined },
            };
      return [
        answer(
          t(`import.answer.${kind === 'ownDiscount' ? 'leavePrices' : 'alreadyOff'}`),
          taking(false),
        ),
        answer(t('import.answer.takeOff'), taking(true)),
      ];
    }
    case 'noteDiscount':
      return [
        answer(t('import.answer.leavePrices'), withNoteDiscount(draft, question, false)),
        answer(t('import.answer.takeOff'), withNoteDiscount(draft, question, true)),
      ];
    case 'decimal':
      return (['.', ','] as const).map((decimalMark) => {
        const value = question.readings[decimalMark].replace('.', format.decimalMark);
        return answer(t('pricelists.preview.means', { value }), { decimalMark });
      });
    case 'taxIncluded':
    case 'gross': {
      const usual = settings.chargesTax ? settings.vatRate : settings.purchaseTaxRate;
      const rate = question.rate ?? usual;
      const label = rate ? t('import.answer.includesTax', { rate: format.percent(rate) }) : '';
      return [
        ...(rate ? [answer(label, { taxIncluded: rate })] : []),
        answer(t('import.answer.noTax'), { taxIncluded: 0 }),
        enter('enterTax'),
      ];
    }
    case 'rate':
      return [
        answer(t('import.answer.ownCurrency', { own: settings.currency }), {
          rates: { ...choices.rates, [question.currency]: '1' },
        }),
        enter('enterRate'),
      ];
    case 'currencies':
      return [enter('enterRate')];
  }
}
