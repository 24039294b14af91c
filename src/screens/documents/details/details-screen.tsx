import { Controller } from 'react-hook-form';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useRead, useSettings, useStore } from '@/data/reads';
import { canChangeCurrency, changeCurrency } from '@/domain/documents/defaults';
import { partsInForce, rateOfParts } from '@/domain/documents/document';
import { changeHeader } from '@/domain/documents/edits';
import { isForClient, takesDiscount } from '@/domain/documents/kinds';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { updatePrices } from '@/domain/ordering/price-changes';
import { switchDiscount } from '@/domain/pricing/agreement';
import { currencyRule, TaxPartsFields, taxPartsRule } from '@/parts/common/money-fields';
import { withEditableDocument } from '@/parts/document/with-document';
import { isNumberTaken } from '@/store/documents/numbers';
import { getListPriceChanges } from '@/store/ordering/price-rises';
import { hasItems } from '@/store/pricelists/read';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormDate, FormNumber, FormSwitch, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { DiscountSwitch } from './discount-switch';

export const DetailsScreen = withEditableDocument(function Details({ open, state }) {
  const { header } = state.document;
  const { title, date, validUntil, depositRate, terms, supplierEmail } = header;
  const { t } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const hasFixedDiscount = header.discountAmount !== null;

  const parts = partsInForce(header);
  const usesParts = useSettings().taxParts.length + header.taxParts.length > 0;
  const hasSupplies = useRead(hasItems, ['material', 'product']);
  const unsplit = state.document.lines.filter(
    (line) => line.kind === 'work' && line.materialShare === null,
  );

  const rules = fieldRules(t);
  const freeNumber = rules.requiredText.test(
    'free',
    t('errors.store.numberTaken'),
    async (number) =>
      number === header.number || !(await store.read(isNumberTaken, number, header.id)),
  );
  const { control, submit } = useScreenForm({
    values: {
      ...{ title, date, validUntil, terms, supplierEmail, hasFixedDiscount },
      number: header.number,
      currency: header.currency,
      taxParts: parts,
      showMeasurements: header.showMeasurements,
      sectionTotalsOnly: header.sectionTotalsOnly,
      taxesMaterialsOnly: header.taxesMaterialsOnly,
      sellsAtList: header.sellsAtList,
      depositRate: depositRate || null,
    },
    schema: object({
      title: rules.requiredText,
      validUntil: rules.text
        .nullable()
        .test(
          'notBefore',
          t('details.expiresTooEarly'),
          (until, { parent }) => !until || until >= parent.date,
        ),
      depositRate: rules.optionalNumber,
      supplierEmail: rules.email,
      taxParts: taxPartsRule(t),
      ...(canChangeCurrency(header) && { currency: currencyRule(t) }),
      ...(header.number !== null && { number: freeNumber }),
    }),
    async save({ hasFixedDiscount: isFixed, currency, taxParts, ...fields }) {
      if (isFixed !== hasFixedDiscount) open.discardInvalidText(`${header.id}/discount`);
      const hasNewParts = JSON.stringify(taxParts) !== JSON.stringify(parts);
      const rate = taxParts.length > 0 ? rateOfParts(taxParts) : header.vatRate;
      if (hasNewParts) open.discardInvalidText(`${header.id}/vatRate`);
      const change = changeHeader({
        ...fields,
        ...(hasNewParts && { taxParts, vatRate: rate }),
        depositRate: fields.depositRate ?? 0,
      });
      const repriced =
        fields.sellsAtList === header.sellsAtList
          ? []
          : await store.read(getListPriceChanges, state.document, fields.sellsAtList);
      const edits = [
        ...(isFixed === hasFixedDiscount ? [] : [switchDiscount]),
        change,
        changeCurrency(currency),
        updatePrices(repriced, false),
      ];
      open.edit((document) => edits.reduce((edited, edit) => edit(edited), document));
    },
    onSaved: () => navigation.goBack(),
  });

  return (
    <Screen
      title={t('details.title')}
      subtitle={title}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={submit} />}
    >
      <FormText control={control} name="title" label={t('details.name')} />
      {header.number !== null && (
        <FormText
          control={control}
          name="number"
          label={t('details.number')}
          autoCapitalize="characters"
        />
      )}
      <FormDate control={control} name="date" label={t('details.date')} required />
      {isForClient(header) ? (
        <>
          <FormDate control={control} name="validUntil" label={t('details.validUntil')} />
          <FormNumber
            optional
            control={control}
            name="depositRate"
            label={t('totals.deposit')}
            suffix="%"
            rule={NUMBER_RULES.share}
          />
          <FormText multiline control={control} name="terms" label={t('details.terms')} />
          <FormSwitch
            control={control}
            name="showMeasurements"
            label={t('sharing.showMeasurements')}
          />
          <FormSwitch
            control={control}
            name="sectionTotalsOnly"
            label={t('sharing.sectionTotalsOnly')}
            hint={t('sharing.sectionTotalsHint')}
          />
          {header.chargesTax && usesParts && <TaxPartsFields control={control} />}
          {header.chargesTax && (
            <FormSwitch
              control={control}
              name="taxesMaterialsOnly"
              label={t('details.taxesMaterialsOnly')}
              hint={
                unsplit.length > 0
                  ? t('details.unsplitLines', { count: unsplit.length })
                  : undefined
              }
            />
          )}
          {(hasSupplies || header.sellsAtList) && (
            <FormSwitch
              control={control}
              name="sellsAtList"
              label={t('details.sellsAtList')}
              hint={t('details.sellsAtListHint')}
            />
          )}
          {takesDiscount(header) && (
            <Controller
              control={control}
              name="hasFixedDiscount"
              render={({ field }) => (
                <DiscountSwitch
                  document={state.document}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          )}
        </>
      ) : (
        <FormText
          control={control}
          name="supplierEmail"
          label={t('details.supplierEmail')}
          {...KEYBOARDS.email}
        />
      )}
      {canChangeCurrency(header) && (
        <FormText
          control={control}
          name="currency"
          label={t('settings.fields.currency')}
          hint={t('details.notConverted')}
          selectTextOnFocus
          {...KEYBOARDS.code}
        />
      )}
    </Screen>
  );
});
