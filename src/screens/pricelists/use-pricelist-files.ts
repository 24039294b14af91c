import { useStore } from '@/data/reads';
import { BLANK_ITEM, costOf, type ItemFields, type Pricelist } from '@/domain/catalogue/pricelist';
import { pricelistSheet } from '@/export/pricelist-sheet';
import { useShareFile } from '@/parts/files/use-share-file';
import { useWorkbookFile } from '@/parts/files/use-workbook-file';
import { listItems } from '@/store/pricelists/read';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

const EXAMPLES = [
  { key: 'tiling', code: '0010', unit: 'm2', unitPrice: 420_000, cost: 280_000 },
  { key: 'skirting', code: '0020', unit: 'ml', unitPrice: 95_000 },
] as const;

/** Shares the import template, or a list, as a workbook in the user's language. */
export function usePricelistFiles() {
  const { t, format } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const shareFile = useShareFile();
  const workbookFile = useWorkbookFile();

  async function share(name: string, items: readonly ItemFields[], showsCosts: boolean) {
    const sheet = pricelistSheet(
      { name, items, showsCosts },
      { header: (role) => t(`import.role.${role}`), unit: format.unit },
    );
    const file = await workbookFile(sheet);
    if (file) await shareFile(file);
  }

  function shareTemplate() {
    const category = t('pricelists.template.category');
    const examples = EXAMPLES.map(({ key, ...fields }) => {
      return { ...BLANK_ITEM, ...fields, category, description: t(`pricelists.template.${key}`) };
    });
    return share(t('pricelists.template.name'), examples, true);
  }

  const askAboutCosts = () =>
    dialogs.choose({
      title: t('pricelists.export.action'),
      message: t('pricelists.export.costsArePrivate'),
      options: [
        { value: false, label: t('pricelists.export.withoutCosts') },
        { value: true, label: t('pricelists.export.withCosts') },
      ],
    });

  async function shareList({ id, name }: Pricelist) {
    const items = await store.read(listItems, id);
    const hasCosts = items.some((item) => costOf(item) !== null);
    const showsCosts = hasCosts ? await askAboutCosts() : true;
    if (showsCosts !== undefined) await share(name, items, showsCosts);
  }

  return { shareTemplate, shareList };
}
