import { getPricelist } from '@/store/pricelists/read';
import { Screen } from '@/ui/screen';

import { useRead } from '../common/store';

export function PricelistScreen({ id }: { id: string }) {
  return <Screen title={useRead(getPricelist, id)?.name ?? ''} />;
}
