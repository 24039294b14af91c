import { useState } from 'react';

import { useRead, useStore } from '@/data/reads';
import { changeLine } from '@/domain/documents/edits';
import { itemFromLine, linkToItem } from '@/domain/documents/item-lines';
import { KINDS } from '@/domain/documents/kinds';
import type { Line } from '@/domain/documents/line';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { type DocumentProps, withDocument } from '@/parts/document/with-document';
import { addItem } from '@/store/pricelists/items';
import { listPricelists } from '@/store/pricelists/read';
import { SelectField } from '@/ui/forms/fields/select-field';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { ItemForm, useItemForm } from './item-form';

/** Turns a custom line into an item, and links the line to it. */
export const SaveLineScreen = withDocument<{ lineId: string }>(function SaveLine(props) {
  const { t } = useLocale();
  const line = props.state.document.lines.find(({ id }) => id === props.lineId);
  if (useAreCostsHidden()) return <HiddenCostsScreen title={t('pricelists.item.saveLine')} />;
  return line ? <SaveLineForm {...props} line={line} /> : <LoadingScreen />;
});

function SaveLineForm({ open, state, line }: DocumentProps & { line: Line }) {
  const { t } = useLocale();
  const store = useStore();
  const kind = KINDS[state.document.header.kind].pricelistKind;
  const lists = useRead(listPricelists, { kind })?.filter(({ isSample }) => !isSample) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const list =
    lists.find(({ id }) => id === chosenId) ??
    lists.find(({ sourceFileName }) => !sourceFileName) ??
    lists[0];
  const name = list?.name ?? t('pricelists.item.myPrices');

  const form = useItemForm({
    kind,
    values: itemFromLine(line),
    async save(fields) {
      const itemId = await store.write(addItem, list?.id ?? { name, kind }, fields);
      open.edit(changeLine(line.id, linkToItem(itemId, fields)));
      showToast({ message: t('pricelists.item.saved', { name }) });
    },
  });

  return (
    <ItemForm
      form={form}
      pricelistId={list?.id}
      title={t('pricelists.item.saveLine')}
      subtitle={name}
    >
      {lists.length > 1 && (
        <SelectField
          label={t('pricelists.item.list')}
          options={lists.map(({ id, name: label }) => ({ value: id, label }))}
          value={list?.id}
          onChange={setChosenId}
        />
      )}
    </ItemForm>
  );
}
