import { usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import type { PricelistKind } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';
import type { ImportChoices } from '@/import';
import { KindSegments } from '@/parts/catalogue/kind-segments';
import type { PickedFile } from '@/platform/pick-file';
import type { ImportHistory } from '@/store/pricelists/read';
import { Button } from '@/ui/controls/button';
import type { Action } from '@/ui/controls/use-action';
import { TextField } from '@/ui/forms/fields/text-field';
import { Pair, Stack } from '@/ui/layout/layout';
import { Progress } from '@/ui/layout/progress';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { ChoiceRows } from './choice-rows';
import { ColumnsStep } from './columns-step';
import type { Draft, Step } from './draft';
import { nameFromFile } from './name-from-file';
import { PreviewRows } from './preview-rows';
import { EditedPrices, Questions } from './questions';
import { Refused } from './refused';
import { UnitsStep } from './units-step';
import { usePreview } from './use-preview';
import { useSaveImport } from './use-save-import';
import { Working } from './working';

interface Props {
  file: PickedFile;
  kind: PricelistKind;
  ownUnits: readonly Unit[];
  /** Of the list that is re-imported. */
  history: ImportHistory | undefined;
  chooseFile: Action;
}

export function ImportFlow({ file, kind, ownUnits, history, chooseFile }: Props) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    ...JSON.parse(history?.importChoices ?? '{}'),
    kind: history?.kind ?? kind,
  }));
  const [name, setName] = useState(history?.name ?? nameFromFile(file.name));
  const [keepsEditedPrices, setKeepsEditedPrices] = useState(false);
  const [step, openStep] = useState<Step | null>(null);
  const { sheets, preview, plan, isOutdated, error, progress } = usePreview(
    file,
    choices,
    ownUnits,
    history && { items: history.items, keepsEditedPrices },
  );
  const { saving, saveNewList, saveReimport } = useSaveImport(file.name, choices);
  const closeStep = () => openStep(null);
  usePreventRemove(step !== null && !error, closeStep);

  const choose = (changes: Partial<ImportChoices>) =>
    setChoices((last) => ({ ...last, ...changes }));
  const bar = { exit: 'close', title: t('pricelists.preview.title'), subtitle: file.name } as const;
  const leave = () => navigator.goBack();

  if (error) return <Refused {...{ bar, error, sheets, choose, chooseFile }} />;
  if (saving) {
    // Once every row is written, the commit cannot be called back.
    const onCancel = saving.progress < 1 ? saving.cancel : undefined;
    return (
      <Working
        {...{ bar, onCancel }}
        label={t('pricelists.preview.saving')}
        done={saving.progress}
      />
    );
  }
  if (!preview)
    return (
      <Working bar={bar} label={t('pricelists.preview.reading')} done={progress} onCancel={leave} />
    );

  const draft: Draft = { preview, choices, ownUnits, choose, openStep, isNewList: !history };
  if (step === 'columns') return <ColumnsStep draft={draft} onDone={closeStep} />;
  if (step === 'units') return <UnitsStep draft={draft} onDone={closeStep} />;

  const hasName = name.trim() !== '';
  const hasOpenQuestion = preview.decimalQuestion !== null && !choices.decimalMark;
  const isReady = hasName && !isOutdated && !hasOpenQuestion && preview.accepted.length > 0;
  const confirm = () =>
    history && plan ? saveReimport(history.id, plan) : saveNewList(name.trim(), preview.accepted);

  return (
    <Screen
      {...bar}
      layout="fill"
      footer={
        <Pair>
          <Button grow label={t('common.cancel')} onPress={leave} />
          <Button
            grow
            variant="primary"
            icon={Check}
            label={t('pricelists.preview.confirm')}
            disabled={!isReady}
            onPress={confirm}
          />
        </Pair>
      }
    >
      <PreviewRows preview={preview} plan={plan}>
        <Stack padded>
          {!history && (
            <>
              <KindSegments value={choices.kind} onChange={(chosen) => choose({ kind: chosen })} />
              <TextField
                label={t('pricelists.name')}
                value={name}
                onChangeText={setName}
                error={hasName ? undefined : t('errors.field.required')}
              />
            </>
          )}
          {isOutdated && progress > 0 && progress < 1 && (
            <Progress label={t('pricelists.preview.reading')} done={progress} />
          )}
          <Questions {...draft} />
          {plan && (
            <EditedPrices
              edited={plan.edited}
              areKept={keepsEditedPrices}
              onChange={setKeepsEditedPrices}
            />
          )}
        </Stack>
        <ChoiceRows {...draft} />
      </PreviewRows>
    </Screen>
  );
}
