import type { Unit } from '@/domain/catalogue/units';
import type { UnknownUnit } from '@/import';
import { Button } from '@/ui/controls/button';
import { Badge } from '@/ui/layout/badge';
import { Screen } from '@/ui/layout/screen';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import type { Draft } from './draft';
import { useChoosers } from './use-choosers';

/** Each unit that the app does not know: kept, read as another, or left out. */
export function UnitsStep({ draft, onDone }: { draft: Draft; onDone: () => void }) {
  const { preview, choices, ownUnits, choose } = draft;
  const { t, format } = useLocale();
  const dialogs = useDialogs();
  const { unitOptions } = useChoosers(choose);

  async function decide({ key, spelling, unit }: UnknownUnit) {
    const kept = preview.unknownUnits.flatMap((other) => (other.key !== key && other.unit) || []);
    const decision = await dialogs.choose<Unit | null>({
      title: spelling,
      message: t('pricelists.preview.unitHint'),
      options: [
        { value: spelling, label: t('pricelists.preview.keepUnit') },
        { value: null, label: t('pricelists.preview.leaveOut') },
        ...unitOptions([...ownUnits, ...kept]).filter(({ value }) => value !== spelling),
      ],
      chosen: unit,
    });
    if (decision !== undefined) choose({ units: { ...choices.units, [key]: decision } });
  }

  function verdict({ spelling, unit }: UnknownUnit) {
    if (unit === null) return <Badge tone="danger" label={t('pricelists.preview.leaveOut')} />;
    if (unit === spelling) return <Badge tone="success" label={t('pricelists.preview.keepUnit')} />;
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
        data={preview.unknownUnits}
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
