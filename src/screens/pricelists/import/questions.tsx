import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';

import type { ItemChange } from '@/domain/catalogue/pricelist';
import type { DecimalQuestion } from '@/import';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

import { columnTitle, type Draft } from './draft';
import { useChoosers } from './use-choosers';

const NAMED = 3;

/** The first few of many. */
export function someOf(names: readonly string[]): string {
  return names.slice(0, NAMED).join(', ') + (names.length > NAMED ? '…' : '');
}

/** What the user has to know or decide before confirming. */
export function Questions(draft: Draft) {
  const { t, format } = useLocale();
  const { preview, choices, ownUnits, choose, openStep } = draft;
  const { missing, accepted, rejected, decimalQuestion, stoppedAtRow } = preview;
  const { chooseDefaultUnit } = useChoosers(choose);
  const oneUnit = {
    label: t('pricelists.preview.oneUnit'),
    onPress: () => chooseDefaultUnit(ownUnits),
  };
  const columns = {
    label: t('pricelists.preview.chooseColumns'),
    onPress: () => openStep('columns'),
  };

  if (missing.length > 0) {
    const headers = missing.map((role) => t(`import.role.${role}`)).join(', ');
    const asProducts = {
      label: t('pricelists.preview.asProducts'),
      onPress: () => choose({ kind: 'product' }),
    };
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('import.missingColumns', { headers })}
        actions={[
          columns,
          ...(missing.includes('unit') ? [oneUnit] : []),
          ...(missing.includes('price') && draft.isNewList ? [asProducts] : []),
        ]}
      />
    );
  }

  const guessedPrice = preview.columns.find(({ role, guessed }) => role === 'price' && guessed);
  const withoutUnit = rejected.filter(({ reason }) => reason === 'noUnit').length;
  return (
    <>
      {accepted.length + rejected.length === 0 && (
        <Banner tone="danger" icon={CircleAlert} title={t('import.noRows')} />
      )}
      {decimalQuestion && !choices.decimalMark && (
        <DecimalBanner question={decimalQuestion} choose={choose} />
      )}
      {guessedPrice && (
        <Banner
          icon={CircleAlert}
          title={t('import.priceGuessed', { column: columnTitle(guessedPrice) })}
          actions={[columns]}
        />
      )}
      <UnknownUnits {...draft} />
      {withoutUnit > 0 && (
        <Banner
          icon={Scale}
          title={t('pricelists.preview.withoutUnit', { count: withoutUnit })}
          actions={[{ ...oneUnit, label: t('common.choose') }]}
        />
      )}
      {stoppedAtRow !== null && (
        <Banner tone="info" title={t('import.stoppedAtRow', { row: format.count(stoppedAtRow) })} />
      )}
    </>
  );
}

function DecimalBanner({
  question,
  choose,
}: Pick<Draft, 'choose'> & { question: DecimalQuestion }) {
  const { t, format } = useLocale();
  const { row, text, readings } = question;
  const reading = (mark: '.' | ',') => readings[mark].replace('.', format.decimalMark);
  return (
    <Banner
      icon={CircleAlert}
      title={t('import.decimalQuestion', { row, text, point: reading('.'), comma: reading(',') })}
      actions={(['.', ','] as const).map((decimalMark) => ({
        label: t('pricelists.preview.means', { value: reading(decimalMark) }),
        onPress: () => choose({ decimalMark }),
      }))}
    />
  );
}

function UnknownUnits({ preview, choices, choose }: Draft) {
  const { t, format } = useLocale();
  const open = preview.unknownUnits.filter(({ unit }) => unit === null);
  if (open.length === 0) return null;
  const keep = () => {
    const mapped = Object.entries(choices.units ?? {}).filter(([, unit]) => unit !== null);
    choose({ keepUnits: true, units: Object.fromEntries(mapped) });
  };
  return (
    <Banner
      icon={Scale}
      title={t('pricelists.preview.otherUnits', {
        count: open.reduce((rows, { count }) => rows + count, 0),
      })}
      detail={someOf(open.map(({ spelling, count }) => `${spelling} (${format.count(count)})`))}
      actions={[{ label: t('pricelists.preview.keepUnits'), onPress: keep }]}
    />
  );
}

interface EditedProps {
  edited: readonly ItemChange[];
  areKept: boolean;
  onChange: (areKept: boolean) => void;
}

export function EditedPrices({ edited, areKept, onChange }: EditedProps) {
  const { t } = useLocale();
  if (edited.length === 0) return null;
  const state = areKept ? 'kept' : 'overwritten';
  return (
    <Banner
      icon={Pencil}
      tone={areKept ? 'info' : 'warning'}
      title={t(`pricelists.reimport.${state}`, { count: edited.length })}
      detail={someOf(edited.map(({ before }) => before.description))}
      actions={[
        {
          label: t(areKept ? 'pricelists.reimport.overwrite' : 'pricelists.reimport.keep'),
          onPress: () => onChange(!areKept),
        },
      ]}
    />
  );
}
