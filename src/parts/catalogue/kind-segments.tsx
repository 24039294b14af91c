import { PRICELIST_KINDS, type PricelistKind } from '@/domain/catalogue/pricelist';
import { Segments } from '@/ui/controls/choices';
import { useLocale } from '@/ui/theme/locale';

export function KindSegments({
  kinds = PRICELIST_KINDS,
  ...props
}: {
  kinds?: readonly PricelistKind[];
  value: PricelistKind;
  onChange: (kind: PricelistKind) => void;
}) {
  const { t } = useLocale();
  const options = kinds.map((value) => ({
    value,
    label: t(`common.pricelistKinds.${value}`),
  }));
  return <Segments label={t('pricelists.kind')} options={options} {...props} />;
}
