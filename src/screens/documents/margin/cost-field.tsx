import { useSettings } from '@/data/reads';
import { priceRule } from '@/domain/numbers/number-rules';
import { bindNumber } from '@/parts/document/bind-field';
import type { DocumentProps } from '@/parts/document/with-document';
import { NumberField } from '@/ui/forms/fields/number-field';
import { useLocale } from '@/ui/theme/locale';

import type { LineDraft } from '../line/use-line-draft';

export function CostField({ open, state, draft }: DocumentProps & { draft: LineDraft }) {
  const { line, change } = draft;
  const { header } = state.document;
  const { t } = useLocale();
  if (!useSettings().showMargin || line.kind !== 'work') return null;
  return (
    <NumberField
      optional
      label={t('margin.cost')}
      hint={t('margin.private')}
      suffix={header.currency}
      rule={priceRule(header.decimals)}
      {...bindNumber(
        { open, invalidText: state.invalidText },
        `${line.id}/cost`,
        line.cost,
        (cost) => change({ cost }),
      )}
    />
  );
}
