import {
  type ColumnRole,
  FIELD_ROLES,
  type PreviewColumn,
  PRICE_ROLES,
  TEXT_ROLES,
} from '@/import';
import { ColumnRow, columnTitle, EncodingField, samplesOf } from '@/parts/preview/choices';
import { Button } from '@/ui/controls/button';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { type StepProps, withRole } from './draft';
import { useChoosers } from './use-choosers';

const COMMON_ROLES = FIELD_ROLES.filter((role) => role !== 'packSize');
const MORE_ROLES = { aboutPrice: PRICE_ROLES, aboutItem: ['packSize', ...TEXT_ROLES] } as const;
type Group = keyof typeof MORE_ROLES;
const GROUPS = Object.keys(MORE_ROLES) as Group[];

/** Every column of the sheet with some of its values, and what each is read as. */
export function ColumnsStep({ draft, onDone }: StepProps) {
  const { preview, choices, ownUnits, choose } = draft;
  const { t, format } = useLocale();
  const dialogs = useDialogs();
  const { chooseDefaultUnit } = useChoosers(choose);
  const roleName = (role: ColumnRole | null) =>
    role ? t(`import.role.${role}`) : t('pricelists.preview.notUsed');

  async function chooseRole(column: PreviewColumn) {
    const question = {
      title: columnTitle(column),
      message: samplesOf(column),
      chosen: column.role,
    };
    const option = (value: ColumnRole | null) => ({ value, label: roleName(value) });
    const groups = GROUPS.map((group) => {
      const value: readonly ColumnRole[] = MORE_ROLES[group];
      const detail = column.role && value.includes(column.role) ? roleName(column.role) : undefined;
      return { value, detail, label: t(`import.roleGroup.${group}`) };
    });
    const first = await dialogs.choose<ColumnRole | readonly ColumnRole[] | null>({
      ...question,
      options: [...COMMON_ROLES.map(option), ...groups, option(null)],
    });
    const role =
      first && typeof first === 'object'
        ? await dialogs.choose({ ...question, options: first.map(option) })
        : first;
    if (role !== undefined) choose(withRole(draft, column, role));
  }

  return (
    <Screen
      title={t('pricelists.preview.columns')}
      subtitle={preview.sheet}
      onExit={onDone}
      footer={<Button variant="primary" label={t('common.done')} onPress={onDone} />}
    >
      <Stack padded>
        <Text variant="detail">{t('pricelists.preview.columnsHint')}</Text>
      </Stack>
      {preview.columns.map((column) => (
        <ColumnRow
          key={column.index}
          column={column}
          roleName={roleName(column.role ?? column.joins)}
          isUsed={!!(column.role ?? column.joins)}
          onPress={() => chooseRole(column)}
        />
      ))}
      <Stack padded>
        <ButtonField
          label={t('pricelists.preview.defaultUnit')}
          text={
            choices.defaultUnit ? format.unit(choices.defaultUnit) : t('pricelists.preview.none')
          }
          onPress={() => chooseDefaultUnit(ownUnits, choices.defaultUnit)}
        />
        <ButtonField
          label={t('import.rates.tax')}
          text={
            preview.taxIncluded ? format.percent(preview.taxIncluded) : t('pricelists.preview.none')
          }
          onPress={() => draft.openStep('rates')}
        />
        {preview.encoding !== null && (
          <EncodingField inUse={preview.encoding} chosen={choices.encoding} choose={choose} />
        )}
      </Stack>
    </Screen>
  );
}
