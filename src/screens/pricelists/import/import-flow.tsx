import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import type { PricelistKind } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';
import { nameFromFile } from '@/domain/documents/file-name';
import { type ImportChoices, type ImportPreview, recall, remember } from '@/import';
import { KindSegments } from '@/parts/catalogue/kind-segments';
import { CancelAndConfirm, Working } from '@/parts/preview/working';
import type { PickedFile } from '@/platform/pick-file';
import { createPricelist, reimportPricelist } from '@/store/pricelists/lists';
import type { ImportHistory } from '@/store/pricelists/read';
import type { Action } from '@/ui/controls/use-action';
import { TextField } from '@/ui/forms/fields/text-field';
import { Stack } from '@/ui/layout/layout';
import { Progress } from '@/ui/layout/progress';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import { ChoiceRows } from './choice-rows';
import { ColumnsStep } from './columns-step';
import type { Draft, Step } from './draft';
import { KeepMine, Notices } from './notices';
import { PreviewRows, type RowGroup } from './preview-rows';
import { Questions } from './questions';
import { RatesStep } from './rates-step';
import { Refused } from './refused';
import { SheetsStep } from './sheets-step';
import { UnitsStep } from './units-step';
import { usePreview } from './use-preview';
import { useSaveImport } from './use-save-import';

interface Props {
  file: PickedFile;
  kind: PricelistKind;
  ownUnits: readonly Unit[];
  /** Of the list that is re-imported. */
  history: ImportHistory | undefined;
  chooseFile: Action;
}

const STEPS = { sheets: SheetsStep, columns: ColumnsStep, units: UnitsStep, rates: RatesStep };

export function ImportFlow({ file, kind, ownUnits, history, chooseFile }: Props) {
  const { t } = useLocale();
  const [navigator, store, { currency }] = [useNavigator(), useStore(), useSettings()];
  const [choices, setChoices] = useState<ImportChoices>(() =>
    history ? recall(history.importChoices, history.kind, currency) : { kind },
  );
  const [name, setName] = useState(history?.name ?? nameFromFile(file.name));
  const [keeps, setKeeps] = useState({ keepsEditedPrices: false, keepsCorrections: true });
  const [step, openStep] = useState<Step | null>(null);
  const { sheets, preview, plan, isOutdated, error, progress } = usePreview(
    file,
    choices,
    { ownUnits, currency },
    history && { items: history.items, keeps },
  );
  const { saving, saveNewList, saveReimport } = useSaveImport();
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
    const label = t('pricelists.preview.saving');
    return <Working {...{ bar, label, onCancel }} done={saving.progress} />;
  }
  if (!preview) {
    const label = t('pricelists.preview.reading');
    return <Working {...{ bar, label }} done={progress} onCancel={leave} />;
  }

  const draft: Draft = { preview, choices, ownUnits, choose, openStep, isNewList: !history };
  if (step) {
    const StepScreen = STEPS[step];
    return <StepScreen draft={draft} onDone={closeStep} />;
  }

  const hasName = name.trim() !== '';
  const isSettled = !isOutdated && preview.questions.length === 0;
  const isReady = hasName && isSettled && preview.accepted.length > 0;
  // Until the questions are answered, a comparison would report changes that are none.
  const shownPlan = preview.questions.length === 0 ? plan : undefined;

  const confirm = async () => {
    const source = {
      sourceFileName: file.name,
      importChoices: remember(choices, preview, currency),
    };
    if (!history || !plan) {
      const [fields, rows] = [
        { ...source, name: name.trim(), kind: choices.kind },
        preview.accepted,
      ];
      return saveNewList(rows.length, (pace) => store.write(createPricelist, fields, rows, pace));
    }
    const { id, items } = history;
    await saveReimport(
      { id, removesMost: plan.removesMost, removed: plan.removed.length, all: items.length },
      (pace) => store.write(reimportPricelist, id, source, plan, pace),
    );
  };

  return (
    <Screen
      {...bar}
      layout="fill"
      footer={<CancelAndConfirm onCancel={leave} onConfirm={isReady ? confirm : undefined} />}
    >
      <PreviewRows
        plan={preview.accepted.length > 0 ? shownPlan : undefined}
        rows={rowGroups(preview)}
        usual={preview.rejected.length > 0 ? 'rejected' : 'accepted'}
      >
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
          <Questions draft={draft} />
          <Notices draft={draft} />
          <KeepMine
            subject="prices"
            changes={shownPlan?.edited ?? []}
            areKept={keeps.keepsEditedPrices}
            onChange={(keepsEditedPrices) => setKeeps({ ...keeps, keepsEditedPrices })}
          />
          <KeepMine
            subject="corrections"
            changes={shownPlan?.corrected ?? []}
            areKept={keeps.keepsCorrections}
            onChange={(keepsCorrections) => setKeeps({ ...keeps, keepsCorrections })}
          />
        </Stack>
        <ChoiceRows draft={draft} />
      </PreviewRows>
    </Screen>
  );
}

function rowGroups(preview: ImportPreview): RowGroup[] {
  if (preview.missing.length > 0) return [];
  return (['accepted', 'rejected', 'skipped'] as const)
    .map((name) => ({ name, entries: preview[name] }))
    .filter(({ name, entries }) => name !== 'skipped' || entries.length > 0);
}
