import { Fragment, useState } from 'react';

import {
  BILL_ROLES,
  type BillChoices,
  type BillRole,
  type SheetColumn,
  type SheetPreview,
  type SpreadsheetPreview,
} from '@/import/bill/sheets/choices';
import { ColumnRow, columnTitle, EncodingField, samplesOf } from '@/parts/preview/choices';
import { Button } from '@/ui/controls/button';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import type { BillReading } from './use-bill-reading';

export interface SheetProps {
  reading: BillReading;
  spreadsheet: SpreadsheetPreview;
}

/** The roles that every bill has. The others are one tap further, to keep the list short. */
const COMMON_ROLES = BILL_ROLES.slice(0, BILL_ROLES.indexOf('amount') + 1);
const MORE_ROLES = BILL_ROLES.slice(COMMON_ROLES.length);

/** Which sheets are read, and what each of their columns is read as. */
export function SheetsStep({ reading, spreadsheet, onDone }: SheetProps & { onDone: () => void }) {
  const { t } = useLocale();
  const { choices, choose } = reading;
  const { sheets, encoding } = spreadsheet;
  const [shownName, showColumnsOf] = useState(
    sheets.find(({ used }) => used)?.name ?? sheets[0]?.name,
  );

  function switchSheet(name: string, isUsed: boolean) {
    choose({ sheets: { ...choices.sheets, [name]: isUsed } });
    if (isUsed) showColumnsOf(name);
  }

  return (
    <Screen
      title={t('bill.sheetsAndColumns')}
      onExit={onDone}
      footer={<Button variant="primary" label={t('common.done')} onPress={onDone} />}
    >
      <Stack padded>
        <Text variant="detail">{t('pricelists.preview.columnsHint')}</Text>
      </Stack>
      {sheets.map((sheet) => {
        const { name, hidden, positions } = sheet;
        const isUsed = choices.sheets?.[name] ?? sheet.used;
        return (
          <Fragment key={name}>
            {sheets.length > 1 && (
              <Stack padded gap="none">
                <SwitchField
                  label={name}
                  hint={joinDetails(
                    hidden && t('pricelists.preview.hiddenSheet'),
                    t('bill.positions', { count: positions }),
                  )}
                  value={isUsed}
                  onChange={(isOn) => switchSheet(name, isOn)}
                />
                {isUsed && name !== shownName && (
                  <Button
                    variant="quiet"
                    label={t('bill.columnsOf', { sheet: name })}
                    onPress={() => showColumnsOf(name)}
                  />
                )}
              </Stack>
            )}
            {name === shownName && <Columns {...{ reading, sheet }} />}
          </Fragment>
        );
      })}
      {encoding !== null && (
        <Stack padded>
          <EncodingField inUse={encoding} chosen={choices.encoding} choose={choose} />
        </Stack>
      )}
    </Screen>
  );
}

function Columns({ reading, sheet }: { reading: BillReading; sheet: SheetPreview }) {
  const { t } = useLocale();
  const dialogs = useDialogs();
  const roleName = (role: BillRole | null) =>
    role ? t(`bill.role.${role}`) : t('pricelists.preview.notUsed');

  async function chooseRole(column: SheetColumn) {
    const question = {
      title: columnTitle(column),
      message: samplesOf(column),
      chosen: column.role,
    };
    const option = (value: BillRole | null) => ({ value, label: roleName(value) });
    const more = { value: 'more', label: t('bill.moreRoles') } as const;
    const first = await dialogs.choose<BillRole | 'more' | null>({
      ...question,
      options: [...COMMON_ROLES.map(option), more, option(null)],
    });
    const role =
      first === 'more'
        ? await dialogs.choose({ ...question, options: MORE_ROLES.map(option) })
        : first;
    if (role !== undefined) reading.choose(withRole(reading.choices, sheet.name, column, role));
  }

  return sheet.columns.map((column) => (
    <ColumnRow
      key={column.index}
      column={column}
      roleName={roleName(column.role)}
      isUsed={column.role !== null}
      onPress={() => chooseRole(column)}
    />
  ));
}

/** Gives a column this role, in place of the one that it had. */
export function withRole(
  { columns }: BillChoices,
  sheet: string,
  column: SheetColumn,
  role: BillRole | null,
): BillChoices {
  const chosen = {
    ...columns?.[sheet],
    ...(column.role && { [column.role]: null }),
    ...(role && { [role]: column.index }),
  };
  return { columns: { ...columns, [sheet]: chosen } };
}
