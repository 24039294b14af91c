import { PRICELIST_KINDS, type PricelistKind } from '@/domain/pricelist';
import { Segments } from '@/ui/choices';
import { useLocale } from '@/ui/locale';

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
