import { CommonActions } from '@react-navigation/native';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import { nameFromFile } from '@/domain/documents/file-name';
import { isOpen } from '@/domain/known-prices/positions';
import { denominationOf } from '@/domain/numbers/currency';
import { TEXT_LIMITS } from '@/domain/text';
import { stage } from '@/pacing/pace';
import { useWaitingBill } from '@/parts/bills/use-open-bill';
import { useNamesakeQuestion } from '@/parts/directory/use-namesake-question';
import { useSaving } from '@/parts/preview/use-saving';
import { startBill } from '@/store/bills/start-bill';
import { BLANK_START } from '@/store/directory/start-estimate';
import { priceWhatIsKnown } from '@/store/known-prices/price-known';
import { TextField } from '@/ui/forms/fields/text-field';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

import { BillPreview } from './preview/bill-preview';
import { type ReadBill, useBillReading } from './preview/use-bill-reading';

const oneLine = (text = '') => text.replace(/\s+/g, ' ').trim().slice(0, TEXT_LIMITS.line);

/** A bill becomes a new estimate. What was typed on New estimate goes before what the file says. */
export function NewBillScreen() {
  const { t } = useLocale();
  const [store, navigator, { currency: own }] = [useStore(), useNavigator(), useSettings()];
  const askAboutNamesakes = useNamesakeQuestion();
  const [{ typed = BLANK_START, release } = {}] = useState(useWaitingBill()?.start);
  const reading = useBillReading();
  const { run, saving } = useSaving();
  const [typedClient, setClientName] = useState(typed.clientName || undefined);
  const [typedProject, setProjectName] = useState(typed.projectName || undefined);
  const [chosenCurrency, setCurrency] = useState<string>();

  const { read, fileName = '' } = reading;
  const clientName = typedClient ?? oneLine(read?.bill.client);
  const projectName = typedProject ?? oneLine(read?.bill.title || nameFromFile(fileName));
  const foreign = read?.bill.currency === own ? null : read?.bill.currency;
  const currency = foreign ? chosenCurrency : own;
  const hasClient = clientName.trim() !== '';

  async function confirm({ source, bytes, lines: unpriced }: ReadBill, currency: string) {
    const namesake = typed.clientId ? null : await askAboutNamesakes(clientName);
    if (namesake === undefined) return;
    const names = { clientName: clientName.trim(), projectName: projectName.trim() };
    const start = { ...typed, ...names, clientId: namesake?.id ?? typed.clientId };
    let next: { name: string; params: { id: string } }[] = [];
    const isSaved = await run(async (pace) => {
      const lines = await priceWhatIsKnown(
        store,
        unpriced,
        { currency, bill: source },
        stage(pace, 0, 0.8),
      );
      const id = await store.write(startBill, start, { source, bytes, currency, lines }, pace);
      const needsPrices = lines.some(isOpen);
      next = ['Editor', ...(needsPrices ? ['PriceBill'] : [])].map((name) => ({
        name,
        params: { id },
      }));
    });
    if (!isSaved) return;
    release?.();
    navigator.dispatch((state) => {
      const kept = state.routes.filter(
        ({ name }) => name !== 'NewEstimate' && name !== 'BillPreview',
      );
      return CommonActions.reset({
        ...state,
        routes: [...kept, ...next],
        index: kept.length + next.length - 1,
      });
    });
  }

  return (
    <BillPreview
      {...{ reading, saving }}
      title={t('bill.preview')}
      denomination={denominationOf(foreign ?? own)}
      onConfirm={read && currency && hasClient ? () => confirm(read, currency) : undefined}
    >
      {typed.clientId === null && (
        <TextField
          label={t('home.clientName')}
          {...KEYBOARDS.name}
          value={clientName}
          onChangeText={setClientName}
          error={hasClient ? undefined : t('errors.field.required')}
        />
      )}
      {typed.projectId === null && (
        <TextField
          label={t('home.projectName')}
          value={projectName}
          onChangeText={setProjectName}
        />
      )}
      {foreign && (
        <Banner
          tone={currency ? 'info' : 'warning'}
          icon={currency ? undefined : CircleHelp}
          title={
            currency
              ? t('bill.currency.chosen', { currency })
              : t('bill.currency.question', { foreign, own })
          }
          detail={t('details.notConverted')}
          actions={[foreign, own]
            .filter((code) => code !== currency)
            .map((code) => ({
              label: t('details.copyCurrency.use', { currency: code }),
              onPress: () => setCurrency(code),
            }))}
        />
      )}
    </BillPreview>
  );
}
