import { type RefObject, useEffect, useRef } from 'react';

import type { OpenDocument } from '@/data/document/open-document';
import { useStore } from '@/data/reads';
import { addLines, type Edit } from '@/domain/documents/edits';
import { KINDS } from '@/domain/documents/kinds';
import { isSection, newLine } from '@/domain/documents/line';
import { priceDocument } from '@/domain/pricing/pricing';
import { shortened } from '@/domain/text';
import type { ColumnQuestion } from '@/import/paste/columns';
import type { Column } from '@/import/paste/contents';
import {
  PASTE_LIMITS,
  type PasteAnswers,
  readPaste,
  type RowDoubt,
} from '@/import/paste/pasted-lines';
import { NO_COLUMN } from '@/import/table/cell-kind';
import type { DecimalQuestion } from '@/import/table/number-column';
import { offerUndo } from '@/parts/document/offer-undo';
import { watchPastedCells } from '@/platform/keys';
import { knownUnits } from '@/store/pricelists/known-units';
import { useAction } from '@/ui/controls/use-action';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

const DOUBTS_NAMED = 6;
const CELLS_SHOWN = 3;
const LONGEST_QUOTE = 40;

const quote = (text: string) => shortened(text, LONGEST_QUOTE);
const sampleOf = ({ texts }: Column) => texts.slice(0, CELLS_SHOWN).map(quote).join(' · ');

/** Makes lines of the rows that are pasted from a spreadsheet, as one step of Undo. */
export function usePastedRows(open: OpenDocument, area: RefObject<unknown>, isEditable: boolean) {
  const { t, format } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();

  async function addRows(text: string, answers: PasteAnswers = {}): Promise<unknown> {
    const { currency, decimals, kind } = open.getState().document.header;
    const ownUnits = await store.read(knownUnits);
    const reading = readPaste(text, { currency, decimals, ownUnits }, answers);
    if ('refusal' in reading) {
      const message = t(`desk.paste.refusal.${reading.refusal}`, {
        line: quote(reading.line ?? ''),
        rows: format.count(PASTE_LIMITS.rows),
        characters: format.count(PASTE_LIMITS.characters),
      });
      return dialogs.notice({ title: t('desk.paste.refused'), message });
    }
    if ('whichColumn' in reading) {
      const index = await askForColumn(reading.whichColumn);
      const columns = { ...answers.columns, [reading.whichColumn.role]: index };
      return index !== undefined && addRows(text, { ...answers, columns });
    }
    if ('whichNumber' in reading) {
      const decimalMark = await askForDecimalMark(reading.whichNumber);
      return decimalMark && addRows(text, { ...answers, decimalMark });
    }

    const { lines, doubts, percentAmounts, unused } = reading;
    const added = lines.map((fields) =>
      newLine(store.environment.newId(), { kind: KINDS[kind].lineKind, ...fields }),
    );
    // Sections that are pasted stand beside the document's own, and not inside the one in view.
    const heading = added.findIndex(isSection);
    const loose = added.slice(0, heading < 0 ? undefined : heading);
    const addLoose = addLines(loose, { sectionId: open.sectionInView() });
    const addAll: Edit = (document) => addLines(added.slice(loose.length))(addLoose(document));

    const after = addAll(open.getState().document);
    const { amounts } = priceDocument(after.lines, after.header);
    const amountsById = new Map(after.lines.map(({ id }, at) => [id, amounts[at]]));
    const differing = percentAmounts.flatMap(({ index, amount, doubt }) =>
      amountsById.get(added[index]?.id ?? '') === amount ? [] : doubt,
    );
    if (!(await acceptsDoubts([...doubts, ...differing], unused, lines.length))) return;
    open.edit(addAll);
    offerUndo(open, t('desk.paste.added', { count: added.length }), t);
  }

  function askForColumn({ role, candidates }: ColumnQuestion) {
    const options = candidates.map((column) => ({
      value: column.index,
      label: sampleOf(column),
      detail: quote(column.header) || t('desk.paste.column', { number: column.index + 1 }),
    }));
    return dialogs.choose({
      title: t(`desk.paste.which.${role}`),
      options: [...options, { value: NO_COLUMN, label: t('desk.paste.noColumn') }],
    });
  }

  function askForDecimalMark({ text, readings }: DecimalQuestion) {
    const options = (['.', ','] as const).map((value) => ({
      value,
      label: readings[value].replace('.', format.decimalMark),
    }));
    return dialogs.choose({ title: t('desk.paste.which.number', { text }), options });
  }

  async function acceptsDoubts(doubts: RowDoubt[], unused: Column[], count: number) {
    const all = [
      ...unused.map((it) => t('desk.paste.unused', { column: quote(it.header) || sampleOf(it) })),
      ...doubts.map(({ cause, description, text }) =>
        t(`desk.paste.doubt.${cause}`, { line: quote(description), text: quote(text) }),
      ),
    ];
    if (all.length === 0) return true;
    const [named, more] = [all.slice(0, DOUBTS_NAMED).join('\n'), all.length - DOUBTS_NAMED];
    return dialogs.confirm({
      title: t('desk.paste.check'),
      message: more > 0 ? t('ordering.andMore', { named, more }) : named,
      confirm: t('picker.add', { count }),
    });
  }

  const pasted = useRef('');
  const addPasted = useAction(() => addRows(pasted.current));
  useEffect(() => {
    if (!isEditable) return;
    return watchPastedCells(area.current, (text) => {
      pasted.current = text;
      addPasted();
    });
  }, [area, addPasted, isEditable]);
}
