import { useEffect, useMemo, useState } from 'react';

import { hasInvalidField } from '@/data/document/invalid-text';
import { useNavigator } from '@/data/navigation';
import { changeOrAddLine, removeLine } from '@/domain/documents/edits';
import { fieldsOf, type LineFields, type LineKind, newLine } from '@/domain/documents/line';
import type { Place } from '@/domain/documents/placing';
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
  const [isNew] = useState(!stored);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const change = (fields: Partial<LineFields>) => changeOrAddLine(blank, fields, place);
  const descriptionKey = `${lineId}/description` as const;
  const description = state.invalidText[descriptionKey] ?? line.description;
  const hasInvalid = hasInvalidField(state.invalidText, lineId);
  const isUnnamed = stored?.description.trim() === '';
  const isUnfinished = isUnnamed || (hasInvalid && stored !== undefined);

  // What was typed for a line that never joined the document has no field anywhere else.
  useEffect(
    () => () => {
      const { lines } = open.getState().document;
      if (!lines.some(({ id }) => id === lineId)) open.discardInvalidText(lineId);
    },
    [open, lineId],
  );

  const allowLeaving = useLeaveGuard(isUnfinished, {
    onDiscard() {
      open.discardInvalidText(lineId);
      if (isUnnamed) open.edit(removeLine(lineId));
    },
  });

  return {
    line,
    /** What the screen's fields show. */
    fields: fieldsOf(line),
    isNew,
    isStored: stored !== undefined,
    change,
    descriptionField: {
      value: description,
      autoFocus: isNew,
      error: wasSubmitted && !description.trim() ? t('errors.field.required') : undefined,
      onBlur: open.endTyping,
      onChangeText(text: string) {
        const isErased = !text.trim() && stored !== undefined;
        open.type(descriptionKey, isErased ? text : change({ description: text }));
      },
    },
    /** Goes on if the line is complete, or was never started; otherwise shows what is missing. */
    finish(next: () => unknown) {
      setWasSubmitted(true);
      return !isUnfinished && next();
    },
    async remove(question: { title: string; message?: string }) {
      if (!(await dialogs.confirmDelete(question))) return;
      open.edit(removeLine(lineId));
      allowLeaving();
      navigation.goBack();
    },
  };
}
