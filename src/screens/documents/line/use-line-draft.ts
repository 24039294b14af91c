import { useEffect, useMemo, useState } from 'react';

import { hasInvalidField } from '@/data/document/invalid-text';
import { useNavigator } from '@/data/navigation';
import type { Place } from '@/domain/documents/arranging/placing';
import { changeLine, changeNewLine, removeLine } from '@/domain/documents/edits';
import { fieldsOf, type LineFields, type LineKind, newLine } from '@/domain/documents/line';
import { hasNameLeftOut, isUnnamed, needsWords } from '@/domain/documents/readiness';
import { LEFT_OUT } from '@/domain/text';
import { bindText } from '@/parts/document/bind-field';
import type { DocumentProps } from '@/parts/document/with-document';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

interface Options {
  lineId: string;
  /** What it is and where it goes, if it is new. */
  kind: LineKind;
  place: Place;
}

export type LineDraft = ReturnType<typeof useLineDraft>;

/** A line on its own screen. It joins the document with its first keystroke, and saves with each. */
export function useLineDraft({ open, state }: DocumentProps, { lineId, kind, place }: Options) {
  const { t } = useLocale();
  const dialogs = useDialogs();
  const navigation = useNavigator();
  const blank = useMemo(() => newLine(lineId, { kind }), [lineId, kind]);
  const stored = state.document.lines.find((line) => line.id === lineId);
  const line = stored ?? blank;
  // The line as the screen found it, which is what Discard goes back to.
  const [found] = useState(stored);
  const [showsMissing, setShowsMissing] = useState(found !== undefined);

  const change = (fields: Partial<LineFields>) =>
    found ? changeLine(lineId, fields) : changeNewLine(blank, fields, place);
  const hasInvalid = hasInvalidField(state.invalidText, lineId);
  const isIncomplete = stored !== undefined && (isUnnamed(stored) || hasInvalid);

  // What was typed for a line that never joined the document has no field anywhere else.
  useEffect(
    () => () => {
      const { lines } = open.getState().document;
      if (!lines.some(({ id }) => id === lineId)) open.discardInvalidText(lineId);
    },
    [open, lineId],
  );

  const allowLeaving = useLeaveGuard(isIncomplete && (hasInvalid || stored !== found), {
    onDiscard() {
      open.discardInvalidText(lineId);
      if (!found) return open.edit(removeLine(lineId));
      // A heading that went back to its old level by itself would leave its lines behind.
      open.edit(changeLine(lineId, { ...fieldsOf(found), depth: line.depth }));
    },
  });

  function descriptionError() {
    if (hasNameLeftOut(line)) return t('editor.nameLeftOut', { mark: LEFT_OUT });
    return showsMissing && isUnnamed(line) ? t('errors.field.required') : undefined;
  }

  return {
    line,
    /** What the screen's fields show. */
    fields: fieldsOf(line),
    isNew: !found,
    isStored: stored !== undefined,
    change,
    descriptionField: {
      ...bindText(open, `${lineId}/description`, line.description, (description) =>
        change({ description }),
      ),
      autoFocus: !found || needsWords(found),
      error: descriptionError(),
    },
    /** Goes on if the line is complete, or was never started; otherwise shows what is missing. */
    finish(next: () => unknown) {
      setShowsMissing(true);
      return !isIncomplete && next();
    },
    async remove(question: { title: string; message?: string }) {
      if (!(await dialogs.confirmDelete(question))) return;
      open.edit(removeLine(lineId));
      allowLeaving();
      navigation.goBack();
    },
  };
}
