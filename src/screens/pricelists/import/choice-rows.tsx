import type { Action } from '@/ui/controls/use-action';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import type { Draft } from './draft';
import { someOf } from './questions';
import { useChoosers } from './use-choosers';

/** How the file is being read. Each row leads to where that is changed. */
export function ChoiceRows({ preview, choices, choose, openStep }: Draft) {
  const { t, format } = useLocale();
  const { chooseSheet } = useChoosers(choose);
  const { sheets, sheet, encoding, unknownUnits, decimalQuestion } = preview;

  const columns = preview.columns.flatMap(({ role, letter, guessed }) => {
    if (!role) return [];
    const named = `${t(`import.role.${role}`)}\u00a0${letter}`;
    return guessed ? `${named} (${t('pricelists.preview.guess')})` : named;
  });
  const layout = [
    ...(sheets.length === 1 && sheet !== '' ? [t('pricelists.preview.onSheet', { sheet })] : []),
    ...columns,
    ...(encoding !== null && encoding !== 'utf-8' ? [encoding.toUpperCase()] : []),
    ...(choices.defaultUnit
      ? [`${t('pricelists.preview.defaultUnit')}: ${format.unit(choices.defaultUnit)}`]
      : []),
  ];
  const units = unknownUnits.map(({ spelling, unit }) =>
    unit === null || unit === spelling ? spelling : `${spelling} → ${format.unit(unit)}`,
  );
  const { decimalMark } = choices;

  return (
    <>
      {sheets.length > 1 && (
        <ChoiceRow
          title={t('pricelists.preview.sheet')}
          detail={sheet}
          onPress={() => chooseSheet(sheets, sheet)}
        />
      )}
      <ChoiceRow
        title={t('pricelists.preview.columns')}
        detail={layout.join(' · ')}
        onPress={() => openStep('columns')}
      />
      {units.length > 0 && (
        <ChoiceRow
          title={t('pricelists.preview.units')}
          detail={someOf(units)}
          onPress={() => openStep('units')}
        />
      )}
      {decimalQuestion && decimalMark && (
        <ChoiceRow
          title={t('pricelists.preview.decimalMark')}
          detail={`${decimalQuestion.text} → ${decimalQuestion.readings[decimalMark].replace('.', format.decimalMark)}`}
          onPress={() => choose({ decimalMark: undefined })}
        />
      )}
    </>
  );
}

function ChoiceRow(props: { title: string; detail: string; onPress: Action }) {
  const { t } = useLocale();
  return (
    <Row
      {...props}
      aside={
        <Text variant="label" style={link}>
          {t('pricelists.preview.change')}
        </Text>
      }
    />
  );
}

const link = { textDecorationLine: 'underline' } as const;
