import { usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, useMemo, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { BillRefusal } from '@/domain/bills/refusal';
import { checkStatedTotal } from '@/domain/bills/stated-total';
import { isPosition } from '@/domain/known-prices/positions';
import type { Denomination } from '@/domain/numbers/currency';
import { billRefusalText } from '@/parts/bills/source-file';
import { ChoiceRow, useEncodingChooser } from '@/parts/preview/choices';
import type { useSaving } from '@/parts/preview/use-saving';
import { NoFile, RefusedFile } from '@/parts/preview/without-preview';
import { CancelAndConfirm, Working } from '@/parts/preview/working';
import { Button } from '@/ui/controls/button';
import type { Action } from '@/ui/controls/use-action';
import { Stack } from '@/ui/layout/layout';
import { Progress } from '@/ui/layout/progress';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';

import { BillRows, type RowGroup } from '../bill-rows';
import { SheetQuestions, TotalCheck } from './notices';
import { SheetsStep } from './sheets-step';
import type { BillReading } from './use-bill-reading';

interface Props extends PropsWithChildren {
  title: string;
  reading: BillReading;
  denomination: Denomination;
  /** What a revision changes. These come before the file's own rows. */
  changes?: RowGroup[];
  saving: ReturnType<typeof useSaving>['saving'];
  /** Undefined while the screen still has a question of its own. */
  onConfirm: Action | undefined;
}

/** A bill as it was read, with all that the user can check and correct before it is taken in. */
export function BillPreview(props: Props) {
  const { title, reading, denomination, changes = [], saving, onConfirm, children } = props;
  const { fileName, read, isOutdated, error, progress, chooseFile } = reading;
  const { t } = useLocale();
  const navigator = useNavigator();
  const chooseEncoding = useEncodingChooser(reading.choose);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const stopCorrecting = () => setIsCorrecting(false);
  usePreventRemove(isCorrecting && !error, stopCorrecting);
  const { decimals } = denomination;
  const total = useMemo(
    () => read && checkStatedTotal(read.bill, read.lines, decimals),
    [read, decimals],
  );

  const bar = { exit: 'close', title, subtitle: fileName } as const;
  const leave = () => navigator.goBack();
  const readingLabel = t('pricelists.preview.reading');
  if (fileName === undefined) {
    return <NoFile {...{ bar, chooseFile }} title={t('bill.fromFile')} hint={t('bill.fileHint')} />;
  }
  if (error) {
    return (
      <RefusedFile {...{ bar, chooseFile }} reason={billRefusalText(error, t)}>
        {error instanceof BillRefusal && error.code === 'unreadable' && (
          <Button label={t('pricelists.preview.encoding')} onPress={() => chooseEncoding()} />
        )}
      </RefusedFile>
    );
  }
  if (saving) {
    const onCancel = saving.progress < 1 ? saving.cancel : undefined;
    return <Working {...{ bar, onCancel }} label={t('bill.saving')} done={saving.progress} />;
  }
  if (!read || !total)
    return <Working bar={bar} label={readingLabel} done={progress} onCancel={leave} />;

  const { spreadsheet, lines } = read;
  if (isCorrecting && spreadsheet) {
    return <SheetsStep {...{ reading, spreadsheet }} onDone={stopCorrecting} />;
  }

  const positions = lines.filter(isPosition).length;
  const hasWork = lines.some(({ kind }) => kind === 'work');
  const isReady = !isOutdated && hasWork && !spreadsheet?.questions.length;
  const sheets = spreadsheet?.sheets ?? [];
  const [firstSheet] = sheets.filter(({ used }) => used);
  const layout = joinDetails(
    sheets.length > 1 &&
      t('bill.sheetsRead', { all: sheets.length, used: sheets.filter(({ used }) => used).length }),
    ...(firstSheet?.columns ?? []).map(
      ({ role, letter }) => !!role && `${t(`bill.role.${role}`)}\u00a0${letter}`,
    ),
  );
  const groups: RowGroup[] = [
    ...changes,
    { name: 'differing', entries: total.differences },
    { name: 'unread', entries: spreadsheet?.unread ?? [] },
    { name: 'positions', entries: positions > 0 ? lines : [], count: positions },
  ];

  return (
    <Screen
      {...bar}
      layout="fill"
      footer={<CancelAndConfirm onCancel={leave} onConfirm={isReady ? onConfirm : undefined} />}
    >
      <BillRows {...{ groups, decimals }}>
        <Stack padded>
          {children}
          {isOutdated && <Progress label={readingLabel} done={progress} />}
          {spreadsheet && (
            <SheetQuestions
              {...{ reading, spreadsheet }}
              isEmpty={!hasWork}
              onCorrect={() => setIsCorrecting(true)}
            />
          )}
          <TotalCheck {...{ total, denomination }} />
        </Stack>
        {spreadsheet && (
          <ChoiceRow
            title={t('bill.sheetsAndColumns')}
            detail={layout}
            onPress={() => setIsCorrecting(true)}
          />
        )}
      </BillRows>
    </Screen>
  );
}
