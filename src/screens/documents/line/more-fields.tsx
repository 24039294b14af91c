import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { isFixed } from '@/domain/bills/lock';
import { needsMaterialShare } from '@/domain/documents/document';
import { isForClient } from '@/domain/documents/kinds';
import { isAlternative } from '@/domain/documents/outline';
import { NUMBER_RULES, priceRule } from '@/domain/numbers/number-rules';
import { materialPriceOf, shareOf } from '@/domain/pricing/material-share';
import { bindNumber, bindText } from '@/parts/document/bind-field';
import type { DocumentProps } from '@/parts/document/with-document';
import { Button } from '@/ui/controls/button';
import { NumberField } from '@/ui/forms/fields/number-field';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { TextField } from '@/ui/forms/fields/text-field';
import { useLocale } from '@/ui/theme/locale';

import type { LineDraft } from './use-line-draft';

/** What a plain line does without, folded away until it is asked for or in use. */
export function MoreFields({ open, state, draft }: DocumentProps & { draft: LineDraft }) {
  const { fields: line, change } = draft;
  const { header, lines } = state.document;
  const { t, format } = useLocale();
  const hasOptions = isForClient(header);
  const isLocked = isFixed(header, line);

  // Of a bill's credit, too, the material is typed without a sign.
  const price = Math.abs(line.unitPrice ?? 0);
  const [isOpen, setIsOpen] = useState(
    !hasOptions ||
      header.taxesMaterialsOnly ||
      line.option !== null ||
      line.isAllowance ||
      line.vatRate !== null,
  );
  if (!isOpen) {
    return (
      <Button
        variant="quiet"
        icon={ChevronDown}
        label={t('line.more')}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  return (
    <>
      {needsMaterialShare(line, header) && (
        <NumberField
          optional
          label={t('line.material')}
          hint={t('line.materialHint')}
          rule={{ ...priceRule(header.decimals), max: price }}
          {...bindNumber(
            { open, invalidText: state.invalidText },
            `${line.id}/materialShare`,
            line.materialShare === null ? null : Math.abs(materialPriceOf(line, header.decimals)),
            (material) =>
              change({ materialShare: material === null ? null : shareOf(material, price) }),
          )}
        />
      )}
      {hasOptions && !isLocked && !isAlternative(lines, lines.indexOf(draft.line)) && (
        <SwitchField
          label={t('line.option')}
          hint={t('line.optionHint')}
          value={line.option !== null}
          onChange={(isOption) => open.edit(change({ option: isOption ? 'open' : null }))}
        />
      )}
      {line.kind === 'work' && (
        <SwitchField
          label={t('line.allowance')}
          hint={t('line.allowanceHint')}
          value={line.isAllowance}
          onChange={(isAllowance) => open.edit(change({ isAllowance }))}
        />
      )}
      {header.chargesTax && (
        <NumberField
          optional
          label={t('line.ownRate', { tax: format.taxName(header.taxName) })}
          hint={t('line.ownRateHint', { rate: format.percent(header.vatRate) })}
          suffix="%"
          rule={NUMBER_RULES.taxRate}
          {...bindNumber(
            { open, invalidText: state.invalidText },
            `${line.id}/vatRate`,
            line.vatRate,
            (vatRate) => change({ vatRate }),
          )}
        />
      )}
      {!isLocked && (
        <TextField
          label={t('line.code')}
          autoCapitalize="characters"
          {...bindText(open, `${line.id}/code`, line.code, (code) => change({ code }))}
        />
      )}
    </>
  );
}
