import type { ComponentProps } from 'react';

import { useNavigator } from '@/data/navigation';
import { KINDS } from '@/domain/documents/kinds';
import type { DocumentSummary } from '@/store/documents/summaries';
import { StatusBadge } from '@/ui/layout/badge';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { useHidesPricesOf } from '../common/hidden-costs';

type Look = Pick<ComponentProps<typeof Row>, 'icon' | 'detail' | 'aside' | 'onPress'>;

interface Props extends Look {
  document: DocumentSummary;
  /** The client whose name stands above the row. A document that another accepted names them. */
  under?: string;
}

export function DocumentRow({ document, under, ...look }: Props) {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const { id, kind, title, number, supplier, date, total, status, clientName } = document;
  const isHidden = useHidesPricesOf(kind);
  return (
    <Row
      title={title || t(`common.kinds.${kind}`)}
      detail={joinDetails(
        number,
        supplier !== title && supplier,
        under !== clientName && clientName,
        format.date(date),
      )}
      figure={KINDS[kind].hasTotals && !isHidden ? format.money(total, document) : undefined}
      aside={<StatusBadge status={status} />}
      onPress={() => navigator.navigate('Editor', { id })}
      {...look}
    />
  );
}
