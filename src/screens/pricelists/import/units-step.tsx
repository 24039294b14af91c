import { isBuiltInUnit, type Unit } from '@/domain/catalogue/units';
import { type FileUnit, MILLILITRE } from '@/import';
import { Button } from '@/ui/controls/button';
import { Badge } from '@/ui/layout/badge';
import { Screen } from '@/ui/layout/screen';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import type { StepProps } from './draft';
import { useChoosers } from './use-choosers';

/** Each of the file's units: kept, read as another, or left out. */
export function UnitsStep({ draft, onDone }: StepProps) {
  const { preview, choices, ownUnits, choose } = draft;
  const { t, format } = useLocale();
  const dialogs = useDialogs();
  const { unitOptions } = useChoosers(choose);

  async function decide({ key, spelling, unit }: FileUnit) {
    const kept = preview.unknownUnits.flatMap((other) => (other.key !== key && other.unit) || []);
    const decision = await dialogs.choose<Unit | null>({
      title: spelling,
      message: t('pricelists.preview.unitHint'),
      options: [
        ...(isBuiltInUnit(spelling)
          ? []
          : [{ value: spelling, label: t('pricelists.preview.keepUnit') }]),
        ...(spelling === 'ml' ? [{ value: MILLILITRE, label: t('import.millilitres') }] : []),
        { value: null, label: t('pricelists.preview.leaveOut') },
        ...unitOptions([...ownUnits, ...kept]).filter(
          ({ value }) => value !== spelling || isBuiltInUnit(value),
        ),
      ],
      chosen: unit,
    });
    if (decision !== undefined) choose({ units: { ...choices.units, [key]: decision } });
  }

  function verdict({ spelling, unit }: FileUnit) {
    if (unit === null) return <Badge tone="warning" label={t('pricelists.preview.leaveOut')} />;
    if (format.unit(unit) === spelling)
      return <Badge tone="success" label={t('pricelists.preview.keepUnit')} />;
    return <Badge tone="info" label={`→ ${format.unit(unit)}`} />;
  }

  return (
    <Screen
      layout="fill"
      title={t('pricelists.preview.units')}
      onExit={onDone}
      footer={<Button variant="primary" label={t('common.done')} onPress={onDone} />}
    >
      <List
        data={[...preview.unknownUnits, ...preview.knownUnits]}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <Row
            title={item.spelling}
            detail={t('common.items', { count: item.count })}
            aside={verdict(item)}
            onPress={() => decide(item)}
          />
        )}
      />
    </Screen>
  );
}
