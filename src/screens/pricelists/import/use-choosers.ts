import { unitsToOffer } from '@/domain/catalogue/unit-spellings';
import type { Unit } from '@/domain/catalogue/units';
import { type ImportPreview } from '@/import';
import { type Option, useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import type { Choose } from './draft';

/** The import's choices that are picked from a sheet of options. */
export function useChoosers(choose: Choose) {
  const { t, format, isUS } = useLocale();
  const dialogs = useDialogs();

  const unitOptions = (ownUnits: readonly Unit[]): Option<Unit>[] =>
    unitsToOffer(ownUnits, isUS).map((value) => ({
      value,
      label: format.unit(value),
    }));

  return {
    unitOptions,

    async chooseSheet(sheets: ImportPreview['sheets'], chosen?: string) {
      const options = sheets.map(({ name, hidden }) => ({
        value: name,
        label: name,
        detail: hidden ? t('pricelists.preview.hiddenSheet') : undefined,
      }));
      const sheet = await dialogs.choose({ title: t('pricelists.preview.sheet'), options, chosen });
      if (sheet === undefined || sheet === chosen) return;
      // Columns are chosen anew for another sheet, but follow one that has only been renamed.
      choose({ sheet, moreSheets: undefined, ...(chosen !== undefined && { columns: undefined }) });
    },

    async chooseDefaultUnit(ownUnits: readonly Unit[], chosen = '') {
      const unit = await dialogs.choose({
        title: t('pricelists.preview.defaultUnit'),
        options: [{ value: '', label: t('pricelists.preview.none') }, ...unitOptions(ownUnits)],
        chosen,
      });
      if (unit !== undefined) choose({ defaultUnit: unit || undefined });
    },
  };
}
