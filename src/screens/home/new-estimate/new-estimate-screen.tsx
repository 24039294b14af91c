import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { defaultProjectName } from '@/domain/directory/project';
import { useOpenBill } from '@/parts/bills/use-open-bill';
import { useNamesakeQuestion } from '@/parts/directory/use-namesake-question';
import { useOpenNewDocument } from '@/parts/document/use-open-new-document';
import type { ClientSummary } from '@/store/directory/clients';
import { BLANK_START, startEstimate } from '@/store/directory/start-estimate';
import { Button } from '@/ui/controls/button';
import { fieldRules } from '@/ui/forms/field-rules';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Pair } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { ChosenClient } from './chosen-client';
import { ClientSuggestions } from './client-suggestions';
import { StartFromChooser, type StartingPoint } from './start-from-chooser';

/** Only the client's name is needed: the rest has a default or can wait. */
export function NewEstimateScreen(): ReactNode {
  const { t } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const openNewDocument = useOpenNewDocument();
  const openBill = useOpenBill();
  const askAboutNamesakes = useNamesakeQuestion();
  const [client, setClient] = useState<ClientSummary | null>(null);
  const [from, setFrom] = useState<StartingPoint | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  // A known client needs no phone or email, but what was typed stays in sight and is saved.
  const [hasTypedContact, setHasTypedContact] = useState(false);
  const { text, requiredText, email } = fieldRules(t);
  const { control, submit, setValue, getValues, release, trigger } = useScreenForm({
    values: BLANK_START,
    schema: object({
      clientName: requiredText,
      phone: text,
      email,
      projectName: text,
      siteAddress: text,
    }),
    save: (start) => store.write(startEstimate, start),
    onSaved(id) {
      if (!from) return openNewDocument(id, 'estimate', 'replace');
      navigation.replace('Editor', { id });
      return navigation.push('AddTemplate', { id, ...from.origin });
    },
  });
  const [clientName, siteAddress, projectId] = useWatch({
    control,
    name: ['clientName', 'siteAddress', 'projectId'],
  });

  function choose(chosen: ClientSummary | null) {
    const isAddressTyped = getValues('siteAddress') !== (client?.address ?? '');
    if (!isAddressTyped) setValue('siteAddress', chosen?.address ?? '');
    setValue('clientName', chosen?.name ?? '', { shouldValidate: chosen !== null });
    setValue('clientId', chosen?.id ?? null);
    setValue('projectId', null);
    setHasTypedContact(getValues('phone') !== '' || getValues('email') !== '');
    setClient(chosen);
  }

  async function start() {
    const namesake = client ? null : await askAboutNamesakes(getValues('clientName'));
    if (namesake === undefined) return;
    if (namesake) choose(namesake);
    await submit();
  }

  /** The bill may name the client, so only what was typed has to be right. */
  async function startFromFile() {
    if (await trigger('email')) await openBill.asNewEstimate({ typed: getValues(), release });
  }

  if (isChoosing) {
    const startFrom = (chosen: StartingPoint | null) => {
      setFrom(chosen);
      setIsChoosing(false);
    };
    return <StartFromChooser onChoose={startFrom} onExit={() => startFrom(from)} />;
  }

  return (
    <Screen
      title={t('home.newEstimate')}
      exit="close"
      layout="form"
      footer={
        <Pair>
          <Button grow icon={FileUp} label={t('bill.fromFile')} onPress={startFromFile} />
          <Button
            grow
            variant="primary"
            icon={ArrowRight}
            label={t('home.start')}
            onPress={start}
          />
        </Pair>
      }
    >
      <ButtonField
        label={t('templates.startFrom')}
        text={from?.name ?? t('templates.blank')}
        onPress={() => setIsChoosing(true)}
      />
      {client ? (
        <ChosenClient client={client} control={control} onClear={() => choose(null)} />
      ) : (
        <>
          <FormText
            control={control}
            name="clientName"
            label={t('home.clientName')}
            {...KEYBOARDS.name}
            autoFocus
          />
          <ClientSuggestions typed={clientName} onChoose={choose} />
        </>
      )}
      {(!client || hasTypedContact) && (
        <>
          <FormText
            control={control}
            name="phone"
            label={t('clients.phone')}
            {...KEYBOARDS.phone}
          />
          <FormText
            control={control}
            name="email"
            label={t('clients.email')}
            {...KEYBOARDS.email}
          />
        </>
      )}
      {projectId === null && (
        <>
          <FormText
            control={control}
            name="siteAddress"
            label={t('projects.siteAddress')}
            {...KEYBOARDS.name}
            multiline
          />
          <FormText
            control={control}
            name="projectName"
            label={t('home.projectName')}
            placeholder={defaultProjectName(clientName, siteAddress)}
          />
        </>
      )}
    </Screen>
  );
}
