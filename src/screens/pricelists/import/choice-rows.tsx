import { useSettings } from '@/data/reads';
import { ChoiceRow } from '@/parts/preview/choices';
import { joinDetails } from '@/ui/lists/details';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { type Draft, someOf } from './draft';
import { useChoosers } from './use-choosers';

/** How the file is being read. Each row leads to where that is changed. */
export function ChoiceRows({ draft: { preview, choices, choose, openStep } }: { draft: Draft }) {
  const { t, format } = useLocale();
  const { currency: own } = useSettings();
  const dialogs = useDialogs();
  const { chooseSheet } = useChoosers(choose);
  const { sheets, sheet, moreSheets, encoding, decimalQuestion, decimalMark, taxIncluded } =
    preview;
  const inLocalMark = (digits: string) => digits.replace('.', format.decimalMark);

  const columns = preview.columns.flatMap(({ role, letter, guessed }) => {
    if (!role) return [];
    const named = `${t(`import.role.${role}`)}\u00a0${letter}`;
    return guessed ? `${named} (${t('pricelists.preview.guess')})` : named;
  });
  const layout = joinDetails(
    sheets.length === 1 && sheet !== '' && t('pricelists.preview.onSheet', { sheet }),
    ...columns,
    encoding !== null && encoding !== 'utf-8' && encoding.toUpperCase(),
    !!choices.defaultUnit &&
      `${t('pricelists.preview.defaultUnit')}: ${format.unit(choices.defaultUnit)}`,
  );
  const units = [...preview.unknownUnits, ...preview.knownUnits].map(({ key, spelling, unit }) => {
    const read = unit === null ? spelling : format.unit(unit);
    return choices.units?.[key] && read !== spelling ? `${spelling} → ${read}` : read;
  });
  const rates = joinDetails(
    taxIncluded === 0 && t('import.answer.noTax'),
    !!taxIncluded && t('import.rates.takenOff', { rate: format.percent(taxIncluded) }),
    ...preview.foreignCurrencies.map((currency) => {
      const rate = choices.rates?.[currency];
      return !!rate && `1\u00a0${currency} = ${inLocalMark(rate)}\u00a0${own}`;
    }),
  );

  function changeSheets() {
    const one = () => chooseSheet(sheets, moreSheets.length > 0 ? undefined : sheet);
    if (moreSheets.length + preview.otherSheets.length === 0) return one();
    return dialogs.menu(t('import.sheets.title'), [
      { label: t('pricelists.preview.chooseSheet'), onPress: one },
      { label: t('import.answer.severalSheets'), onPress: () => openStep('sheets') },
    ]);
  }

  return (
    <>
      {sheets.length > 1 && (
        <ChoiceRow
          title={t(moreSheets.length > 0 ? 'import.sheets.title' : 'pricelists.preview.sheet')}
          detail={someOf([sheet, ...moreSheets])}
          onPress={changeSheets}
        />
      )}
      <ChoiceRow
        title={t('pricelists.preview.columns')}
        detail={layout}
        onPress={() => openStep('columns')}
      />
      {units.length > 0 && (
        <ChoiceRow
          title={t('pricelists.preview.units')}
          detail={someOf([...new Set(units)])}
          onPress={() => openStep('units')}
        />
      )}
      {rates !== '' && (
        <ChoiceRow
          title={t('import.rates.title')}
          detail={rates}
          onPress={() => openStep('rates')}
        />
      )}
      {decimalQuestion && decimalMark && (
        <ChoiceRow
          title={t('pricelists.preview.decimalMark')}
          detail={`${decimalQuestion.text} → ${inLocalMark(decimalQuestion.readings[decimalMark])}`}
          onPress={() =>
            choose({ decimalMark: undefined, last: { ...choices.last, decimal: undefined } })
          }
        />
      )}
    </>
  );
}
