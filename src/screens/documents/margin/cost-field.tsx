import { NUMBER_RULES } from '@/domain/number-rules';
import { NumberField } from '@/ui/fields/number-field';
import { useLocale } from '@/ui/locale';

import { useSettings } from '../../common/store';
import { bindNumber } from '../bind-field';
import type { LineDraft } from '../line/use-line-draft';
import type { DocumentProps } from '../with-document';

export function CostField({ open, state, draft }: DocumentProps & { draft: LineDraft }) {
  const { line, change } = draft;
  const { header } = state.document;
  const { t } = useLocale();
  if (!useSettings().showMargin || header.kind !== 'estimate') return null;
  return (
    <NumberField
      optional
      label={t('margin.cost')}
      hint={t('margin.private')}
      suffix={header.currency}
      rule={NUMBER_RULES.price}
      {...bindNumber(
        { open, invalidText: state.invalidText },
        `${line.id}/cost`,
        line.cost,
        (cost) => change({ cost }),
      )}
    />
  );
}
