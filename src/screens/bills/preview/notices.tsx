import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import type { checkStatedTotal } from '@/domain/bills/stated-total';
import type { Denomination } from '@/domain/numbers/currency';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { BillQuestion } from '@/import/bill/sheets/choices';
import { columnTitle } from '@/parts/preview/choices';
import type { Action } from '@/ui/controls/use-action';
import { NumberField } from '@/ui/forms/fields/number-field';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

import { type SheetProps, withRole } from './sheets-step';

/** What only the user can settle about a spreadsheet. Confirm waits for the questions. */
export function SheetQuestions(props: SheetProps & { isEmpty: boolean; onCorrect: Action }) {
  const { reading, spreadsheet, isEmpty, onCorrect } = props;
  const { t } = useLocale();
  return (
    <>
      {isEmpty && (
        <Banner
          icon={CircleHelp}
          title={t('bill.noPositions')}
          actions={[{ label: t('pricelists.preview.chooseColumns'), onPress: onCorrect }]}
        />
      )}
      {spreadsheet.questions.map((question, index) => (
        <Question key={index} {...{ reading, spreadsheet, question }} />
      ))}
      {(spreadsheet.needsLabourShare || reading.choices.labourShare !== undefined) && (
        <LabourShare reading={reading} />
      )}
    </>
  );
}

function Question({ reading, spreadsheet, question }: SheetProps & { question: BillQuestion }) {
  const { t, format } = useLocale();
  const { choices, choose } = reading;
  const onSheet =
    spreadsheet.sheets.length > 1
      ? t('pricelists.preview.onSheet', { sheet: question.sheet })
      : undefined;
  if (question.kind === 'columns') {
    const { sheet, role, candidates } = question;
    const answers = candidates.map((column) => ({
      label: columnTitle(column),
      onPress: () => choose(withRole(choices, sheet, column, role)),
    }));
    return (
      <Banner
        icon={CircleHelp}
        title={t(`bill.whichColumn.${role}`)}
        detail={onSheet}
        actions={answers}
      />
    );
  }
  const { row, text, readings } = question;
  const meaning = (mark: '.' | ',') => readings[mark].replace('.', format.decimalMark);
  const answers = (['.', ','] as const).map((decimalMark) => ({
    label: t('pricelists.preview.means', { value: meaning(decimalMark) }),
    onPress: () => choose({ decimalMark }),
  }));
  const title = t('import.decimalQuestion', {
    row,
    text,
    point: meaning('.'),
    comma: meaning(','),
  });
  return <Banner icon={CircleHelp} title={title} detail={onSheet} actions={answers} />;
}

function LabourShare({ reading }: Pick<SheetProps, 'reading'>) {
  const { t } = useLocale();
  const [entry, setEntry] = useState<NumberEntry>(reading.choices.labourShare ?? null);
  function change(typed: NumberEntry) {
    setEntry(typed);
    reading.choose({ labourShare: typeof typed === 'number' ? typed : undefined });
  }
  return (
    <NumberField
      optional
      label={t('bill.labourShare')}
      hint={t('bill.labourShareHint')}
      suffix="%"
      rule={NUMBER_RULES.share}
      entry={entry}
      onChange={change}
    />
  );
}

interface TotalProps {
  total: ReturnType<typeof checkStatedTotal>;
  denomination: Denomination;
}

export function TotalCheck({ total, denomination }: TotalProps) {
  const { t, format } = useLocale();
  if (total.stated === null) return null;
  const [stated, ours] = [total.stated, total.ours].map((it) => format.money(it, denomination));
  if (total.stated === total.ours) {
    return <Banner tone="success" icon={CircleCheck} title={t('bill.total.agrees', { stated })} />;
  }
  const count = total.differences.length;
  return (
    <Banner
      icon={TriangleAlert}
      title={t('bill.total.differs', { stated, ours })}
      detail={count > 0 ? t('bill.total.rows', { count }) : t('bill.total.noRow')}
    />
  );
}
