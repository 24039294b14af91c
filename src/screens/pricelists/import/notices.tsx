import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';

import type { ItemChange } from '@/domain/catalogue/pricelist';
import type { NoteDiscount } from '@/import';
import { columnTitle } from '@/parts/preview/choices';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

import { type Draft, someOf, withNoteDiscount } from './draft';
import { useChoosers } from './use-choosers';

/** What is missing from the file, or worth a look before confirming. */
export function Notices({ draft }: { draft: Draft }) {
  const { t, format } = useLocale();
  const { preview, ownUnits, choose, openStep } = draft;
  const { missing, accepted, rejected, sheetsToOffer, questions, stoppedAtRow } = preview;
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

  const isAsked = (...kinds: string[]) => questions.some(({ kind }) => kinds.includes(kind));
  const guessedPrice = preview.columns.find(({ role, guessed }) => role === 'price' && guessed);
  const withoutUnit = rejected.filter(({ reason }) => reason === 'noUnit').length;
  return (
    <>
      {accepted.length + rejected.length === 0 && (
        <Banner tone="danger" icon={CircleAlert} title={t('import.noRows')} />
      )}
      {guessedPrice && !isAsked('changedColumn') && (
        <Banner
          icon={CircleAlert}
          title={t('import.priceGuessed', { column: columnTitle(guessedPrice) })}
          actions={[columns]}
        />
      )}
      {preview.ignoresDiscounts && (
        <Banner
          icon={CircleAlert}
          title={t('import.discountUnused')}
          detail={t('import.discountRule')}
          actions={
            draft.isNewList
              ? [
                  {
                    label: t('import.answer.asMaterials'),
                    onPress: () => choose({ kind: 'material' }),
                  },
                ]
              : []
          }
        />
      )}
      {preview.noteDiscounts.map((discount) => (
        <NoteDiscountNotice key={discount.key} draft={draft} discount={discount} />
      ))}
      <NewUnits draft={draft} />
      {withoutUnit > 0 && (
        <Banner
          icon={Scale}
          title={t('pricelists.preview.withoutUnit', { count: withoutUnit })}
          actions={[{ ...oneUnit, label: t('common.choose') }]}
        />
      )}
      {sheetsToOffer.length > 0 && !isAsked('sameItems', 'lostSheet') && (
        <Banner
          tone="info"
          icon={Layers}
          title={t('import.otherSheets', { sheets: someOf(sheetsToOffer) })}
          actions={[{ label: t('import.answer.addSheets'), onPress: () => openStep('sheets') }]}
        />
      )}
      {stoppedAtRow !== null && (
        <Banner tone="info" title={t('import.stoppedAtRow', { row: format.count(stoppedAtRow) })} />
      )}
    </>
  );
}

/** It stays once answered, so that the answer can be changed. */
function NoteDiscountNotice({ draft, discount }: { draft: Draft; discount: NoteDiscount }) {
  const { t } = useLocale();
  const { text, steps, isTakenOff } = discount;
  const change = {
    label: t(`import.answer.${isTakenOff ? 'leavePrices' : 'takeOff'}`),
    onPress: () => draft.choose(withNoteDiscount(draft, discount, !isTakenOff)),
  };
  return (
    <Banner
      tone={steps ? 'info' : 'warning'}
      title={t(`import.noteDiscount.${isTakenOff ? 'takenOff' : 'left'}`, { text })}
      detail={steps ? undefined : t('import.noteDiscount.notForAll')}
      actions={steps ? [change] : []}
    />
  );
}

/** Nearly every first list has a bag or an hour in it, so this is a step and not a warning. */
function NewUnits({ draft: { preview, choices, choose } }: { draft: Draft }) {
  const { t, format } = useLocale();
  const open = preview.unknownUnits.filter(({ unit }) => unit === null);
  if (open.length === 0) return null;
  const keep = () => {
    const others = Object.entries(choices.units ?? {}).filter(
      ([key]) => !open.some((unit) => unit.key === key),
    );
    choose({ keepUnits: true, units: Object.fromEntries(others) });
  };
  return (
    <Banner
      tone="info"
      icon={Scale}
      title={t('pricelists.preview.otherUnits', {
        count: open.reduce((rows, { count }) => rows + count, 0),
      })}
      detail={someOf(open.map(({ spelling, count }) => `${spelling} (${format.count(count)})`))}
      actions={[{ label: t('pricelists.preview.keepUnits'), onPress: keep }]}
    />
  );
}

interface KeepMineProps {
  subject: 'prices' | 'corrections';
  changes: readonly ItemChange[];
  /** Where `changes` are only the first few. */
  count?: number;
  areKept: boolean;
  onChange: (areKept: boolean) => void;
}

const KEEP_MINE = {
  prices: ['pricelists.reimport.kept', 'pricelists.reimport.overwritten'],
  corrections: ['import.corrections.kept', 'import.corrections.overwritten'],
} as const;

/** What the user changed in the app and the file disagrees with. */
export function KeepMine({
  subject,
  changes,
  count = changes.length,
  areKept,
  onChange,
}: KeepMineProps) {
  const { t } = useLocale();
  if (changes.length === 0) return null;
  return (
    <Banner
      icon={Pencil}
      tone={areKept ? 'info' : 'warning'}
      title={t(KEEP_MINE[subject][areKept ? 0 : 1], { count })}
      detail={someOf(changes.map(({ before }) => before.description))}
      actions={[
        {
          label: t(areKept ? 'pricelists.reimport.overwrite' : 'pricelists.reimport.keep'),
          onPress: () => onChange(!areKept),
        },
      ]}
    />
  );
}
