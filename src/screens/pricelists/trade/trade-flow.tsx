import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import { useTask } from '@/data/use-task';
import type { PricelistKind } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';
import { nameFromFile } from '@/domain/documents/file-name';
import {
  type CatalogueChoices,
  type GroupTables,
  openCatalogue,
  type SourceFile,
} from '@/import/formats/catalogue';
import { createPace, type Pace } from '@/pacing/pace';
import { KindSegments } from '@/parts/catalogue/kind-segments';
import { useProgress } from '@/parts/preview/use-saving';
import { CancelAndConfirm, Working } from '@/parts/preview/working';
import { clearScratch, writeScratch } from '@/platform/scratch';
import type { getTradeTarget, TradeOptions } from '@/store/pricelists/trade-compare';
import { importCatalogue } from '@/store/pricelists/trade-import';
import type { RecipeMemory } from '@/store/pricelists/trade-recipes';
import type { Action } from '@/ui/controls/use-action';
import { TextField } from '@/ui/forms/fields/text-field';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { useLocale } from '@/ui/theme/locale';

import { someOf } from '../import/draft';
import { PreviewRows, type RowGroup } from '../import/preview-rows';
import { Refused } from '../import/refused';
import { useSaveImport } from '../import/use-save-import';
import { GroupsStep, RateStep } from './steps';
import { TradeChoices } from './trade-choices';
import { TradeNotices } from './trade-notices';
import { useCatalogue } from './use-catalogue';

const ITEMS_SHOWN = 50;

interface Props {
  sources: readonly SourceFile[];
  /** The list that is re-imported. */
  list: Awaited<ReturnType<typeof getTradeTarget>> | undefined;
  ownUnits: readonly Unit[];
  chooseFile: Action;
}

/** What a list keeps of its last catalogue. */
interface Remembered {
  choices?: CatalogueChoices;
  /** The file's currency and the business's, which the rate lies between. */
  currencies?: string;
  tables?: GroupTables;
  recipes?: RecipeMemory;
}

/** The import of DATANORM or BC3 files. */
export function TradeFlow(props: Props) {
  const { sources, list, chooseFile } = props;
  const { t } = useLocale();
  const navigator = useNavigator();
  const [progress, onProgress] = useProgress();
  const last = useMemo(
    () => (JSON.parse(list?.importChoices ?? '{}') as { trade?: Remembered }).trade ?? {},
    [list],
  );
  const open = useCallback(
    (signal: AbortSignal) =>
      openCatalogue(sources, createPace({ signal, onProgress }), {
        writeScratch,
        remembered: last.tables,
      }),
    [sources, last, onProgress],
  );
  const { result: catalogue, error } = useTask(open);
  useEffect(() => clearScratch, []);

  const subtitle = someOf(sources.map(({ name }) => name));
  const bar = { exit: 'close', title: t('pricelists.preview.title'), subtitle } as const;
  if (error) return <Refused {...{ bar, error, chooseFile }} />;
  if (catalogue) return <TradePreview {...props} {...{ catalogue, last, bar }} />;
  const label = t('pricelists.preview.reading');
  return <Working {...{ bar, label }} done={progress} onCancel={() => navigator.goBack()} />;
}

interface PreviewProps extends Props {
  catalogue: Awaited<ReturnType<typeof openCatalogue>>;
  last: Remembered;
  bar: TopBarProps;
}

function TradePreview({ sources, list, ownUnits, chooseFile, catalogue, last, bar }: PreviewProps) {
  const { t } = useLocale();
  const [store, navigator, { currency }] = [useStore(), useNavigator(), useSettings()];
  const business = useMemo(() => ({ currency, ownUnits }), [currency, ownUnits]);
  const currencies = `${catalogue.currency} ${currency}`;
  const [choices, setChoices] = useState<CatalogueChoices>({
    ...last.choices,
    rate: last.currencies === currencies ? last.choices?.rate : undefined,
  });
  const [options, setOptions] = useState<TradeOptions>({
    keepsCorrections: true,
    keepsMissing: catalogue.isUpdate,
  });
  const [name, setName] = useState(
    list?.name ?? (catalogue.title || nameFromFile(sources[0]?.name ?? '')),
  );
  const [kind, setKind] = useState<PricelistKind>(catalogue.kind);
  const [step, openStep] = useState<'groups' | 'rate' | null>(null);
  const { items, waitsForRate, preview, error, progress } = useCatalogue(
    catalogue,
    choices,
    business,
    list?.id,
    options,
  );
  const { saving, saveNewList, saveReimport } = useSaveImport();
  const closeStep = () => openStep(null);
  usePreventRemove(step !== null && !error, closeStep);

  const leave = () => navigator.goBack();
  function choose(changes: CatalogueChoices) {
    setChoices({ ...choices, ...changes });
    closeStep();
  }

  if (error) return <Refused {...{ bar, error, chooseFile }} />;
  if (waitsForRate || step === 'rate') {
    const onExit = waitsForRate ? leave : closeStep;
    return (
      <RateStep currency={catalogue.currency ?? ''} rate={choices.rate} {...{ choose, onExit }} />
    );
  }
  if (saving) {
    const onCancel = saving.progress < 1 ? saving.cancel : undefined;
    return (
      <Working
        {...{ bar, onCancel }}
        label={t('pricelists.preview.saving')}
        done={saving.progress}
      />
    );
  }
  if (!preview) {
    return (
      <Working bar={bar} label={t('pricelists.trade.checking')} done={progress} onCancel={leave} />
    );
  }

  const { overview, comparison } = preview;
  if (step === 'groups')
    return (
      <GroupsStep all={overview.groups} taken={choices.groups} {...{ choose }} onExit={closeStep} />
    );

  const chosen = choices.groups && new Set(choices.groups);
  const taken = overview.groups.filter(({ key }) => chosen?.has(key) ?? true);
  const count = taken.reduce((sum, group) => sum + group.count, 0);
  const samples = taken.flatMap((group) => group.samples).slice(0, ITEMS_SHOWN);
  const rows: RowGroup[] = [
    { name: 'accepted', entries: samples, count: comparison ? 0 : count },
    { name: 'rejected', entries: overview.rejected, count: overview.rejectedCount },
  ];
  const hasName = name.trim() !== '';
  const isReady = hasName && (count > 0 || (list !== undefined && catalogue.isUpdate));

  async function confirm() {
    const supplier = catalogue.kind === 'material' ? catalogue.title : '';
    const job = {
      ...options,
      list: list?.id ?? { name: name.trim(), kind, supplier },
      sourceFileName: bar.subtitle ?? '',
      remembered: { choices, currencies, tables: catalogue.tables } satisfies Remembered,
      recipes: last.recipes,
      materialsName: t('pricelists.trade.materialsName', { name: name.trim() }),
    };
    const write = (pace: Pace) => store.write(importCatalogue, items, job, pace);
    if (!list || !comparison) return saveNewList(count, write);
    const { removesMost, counts } = comparison;
    await saveReimport(
      { id: list.id, removesMost, removed: counts.removed, all: list.itemCount },
      write,
    );
  }

  return (
    <Screen
      {...bar}
      layout="fill"
      footer={<CancelAndConfirm onCancel={leave} onConfirm={isReady ? confirm : undefined} />}
    >
      <PreviewRows
        plan={comparison?.samples}
        counts={comparison?.counts}
        rows={rows.filter((group) => group.count)}
      >
        <Stack padded>
          {!list && (
            <>
              <KindSegments value={kind} onChange={setKind} />
              <TextField
                label={t('pricelists.name')}
                value={name}
                onChangeText={setName}
                error={hasName ? undefined : t('errors.field.required')}
              />
            </>
          )}
          <TradeNotices {...{ catalogue, taken, comparison, options, setOptions }} />
        </Stack>
        <TradeChoices {...{ catalogue, overview, taken, choices, business, choose, openStep }} />
      </PreviewRows>
    </Screen>
  );
}
