import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { partsInForce } from '@/domain/documents/document';
import type { Edit } from '@/domain/documents/edits';
import { takesDiscount } from '@/domain/documents/kinds';
import { amountRule } from '@/domain/numbers/number-rules';
import { agreeOn, dropAgreement, totalsFor, undiscountedTotal } from '@/domain/pricing/agreement';
import { withEditableDocument } from '@/parts/document/with-document';
import { StoreError } from '@/store/db/errors';
import { Button } from '@/ui/controls/button';
import { NumberField } from '@/ui/forms/fields/number-field';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Banner } from '@/ui/layout/banner';
import { FigureLine } from '@/ui/layout/figure-line';
import { useIsKeyboardUp } from '@/ui/layout/keyboard';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { useTextSize } from '@/ui/theme/text-size';

import { Breakdown } from '../editor/totals';
import { MarginLine } from '../margin/margin-line';

export const AgreeScreen = withEditableDocument(function Agree({ open, state }) {
  const { document, pricing } = state;
  const { header } = document;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const { isCramped } = useTextSize();
  const hasRoom = !useIsKeyboardUp() && !isCramped;
  const money = (amount: bigint) => format.money(amount, header);
  const [entry, setEntry] = useState<NumberEntry>(
    header.agreedTotal === null ? null : Number(header.agreedTotal),
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const wanted = typeof entry === 'number' ? BigInt(entry) : null;
  const { reached, preview } = useMemo(() => {
    const totals = wanted === null ? null : totalsFor(wanted, pricing, header);
    return { reached: totals, preview: totals ? agreeOn(totals)(document) : document };
  }, [wanted, pricing, header, document]);
  const full = money(undiscountedTotal(pricing, header));

  const partNames = partsInForce(header).map(({ name }) => name);

  if (!takesDiscount(header)) throw new StoreError('notFound');

  function finish(edit: Edit) {
    open.discardInvalidText(`${header.id}/discount`);
    open.edit(edit);
    navigation.goBack();
  }
  const submit = () => (reached ? finish(agreeOn(reached)) : setWasSubmitted(true));

  function error() {
    if (wanted !== null) return reached ? undefined : t('agree.tooHigh', { total: full });
    return wasSubmitted ? t('errors.field.notANumber') : undefined;
  }

  return (
    <Screen
      title={t('agree.title')}
      subtitle={header.title}
      exit="close"
      layout="form"
      footer={
        <>
          {hasRoom && <Breakdown header={preview.header} totals={reached ?? pricing} />}
          <FigureLine
            variant="display"
            label={t('totals.total')}
            figure={format.money((reached ?? pricing).total, header)}
          />
          <Button variant="primary" icon={Check} label={t('agree.confirm')} onPress={submit} />
        </>
      }
    >
      <NumberField
        autoFocus
        optional
        label={
          header.chargesTax
            ? t('agree.totalWithTax', {
                tax: format.taxName(partNames.join(' + ') || header.taxName),
              })
            : t('agree.total')
        }
        hint={t('agree.undiscounted', { total: full })}
        error={error()}
        suffix={header.currency}
        rule={amountRule(header.decimals)}
        entry={entry}
        onChange={setEntry}
      />
      {reached && wanted !== null && reached.total !== wanted && (
        <Banner
          tone="info"
          title={t('agree.closest', { wanted: money(wanted), total: money(reached.total) })}
        />
      )}
      <MarginLine document={preview} />
      {header.agreedTotal !== null && (
        <Button variant="quiet" label={t('agree.drop')} onPress={() => finish(dropAgreement)} />
      )}
    </Screen>
  );
});
