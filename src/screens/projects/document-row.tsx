import type { ComponentProps } from 'react';

import { KINDS } from '@/domain/document';
import type { DocumentSummary } from '@/store/document-summaries';
import { StatusBadge } from '@/ui/badge';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';

import { joinDetails } from '../common/details';
import { useHidesPricesOf } from '../common/hidden-costs';
import { useNavigator } from '../common/navigation';

type Look = Pick<ComponentProps<typeof Row>, 'icon' | 'detail' | 'aside'>;

export function DocumentRow({ document, ...look }: Look & { document: DocumentSummary }) {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const { id, kind, title, number, supplier, date, total, currency, status } = document;
  const isHidden = useHidesPricesOf(kind);
  return (
    <Row
      title={title || t(`common.kinds.${kind}`)}
      detail={joinDetails(number, supplier !== title && supplier, format.date(date))}
      figure={KINDS[kind].hasTotals && !isHidden ? format.money(total, currency) : undefined}
      aside={<StatusBadge status={status} />}
      onPress={() => navigator.navigate('Editor', { id })}
      {...look}
    />
  );
}
