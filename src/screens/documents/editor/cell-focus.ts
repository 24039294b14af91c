import { type RefObject, useEffect, useMemo } from 'react';
import { Keyboard, type TextInputInstance } from 'react-native';

import type { OpenDocument } from '@/data/document/open-document';
import { shownLines } from '@/data/document/view';
import { hasFixedQuantity } from '@/domain/bills/lock';
import { hasTypedQuantity, isGoods, type Line } from '@/domain/documents/line';
import { type Direction, holdKeysDuring } from '@/platform/keys';
import type { ListRef } from '@/ui/lists/list';

/** The columns that are typed in. A phone has only the first. */
export type Column = 'quantity' | 'unitPrice';

/** How long held keys wait for their row to be drawn before they are dropped. */
const PATIENCE_MS = 3_000;

const keyOf = (lineId: string, column: Column) => `${lineId}/${column}`;

/** Moves the focus from one line's field to another's, also to a row that the list has not drawn yet. */
export class CellFocus {
  private readonly inputs = new Map<string, TextInputInstance>();
  private awaited: { key: string; onDrawn: () => void } | undefined;
  private newRow: TextInputInstance | null = null;
  /** Enter on a line that has just been added goes back to where it was searched for. */
  private justAdded: { lineId: string; goBack: () => void } | undefined;

  constructor(
    private readonly open: OpenDocument,
    private readonly list: RefObject<ListRef | null>,
  ) {}

  register(lineId: string, input: TextInputInstance | null, column: Column): void {
    const key = keyOf(lineId, column);
    if (input) this.inputs.set(key, input);
    else this.inputs.delete(key);
    if (input && this.awaited?.key === key) this.awaited.onDrawn();
  }

  registerNewRow = (input: TextInputInstance | null): void => {
    this.newRow = input;
  };

  /** What Enter does. */
  moveBelow(lineId: string, column: Column): void {
    const { justAdded } = this;
    this.justAdded = undefined;
    if (justAdded?.lineId === lineId) justAdded.goBack();
    else if (!this.move(lineId, column, 'down')) Keyboard.dismiss();
  }

  /** Says whether there is a field that way. Null stands for the table's last row. */
  move(lineId: string | null, column: Column, direction: Direction): boolean {
    if (direction === 'left' || direction === 'right') {
      const beside = direction === 'left' ? 'quantity' : 'unitPrice';
      const input = lineId && beside !== column && this.inputs.get(keyOf(lineId, beside));
      if (input) input.focus();
      return !!input;
    }
    this.justAdded = undefined;
    const lines = this.shownLines();
    const from = lineId === null ? lines.length : lines.findIndex(({ id }) => id === lineId);
    const isStop = (line: Line) => this.hasCell(line, column);
    const next =
      direction === 'up'
        ? lines.slice(0, from).findLast(isStop)
        : lines.slice(from + 1).find(isStop);
    if (next) {
      const drawn = this.inputs.get(keyOf(next.id, column));
      if (drawn) drawn.focus();
      else void holdKeysDuring(() => this.reach(next.id, column));
      return true;
    }
    if (direction === 'down') this.newRow?.focus();
    return direction === 'down' && this.newRow !== null;
  }

  /** Runs what may add a line, and goes on to that line's quantity with whatever is typed meanwhile. */
  toAddedLine(add: () => Promise<unknown>, goBack?: () => void): Promise<void> {
    return holdKeysDuring(async () => {
      const before = new Set(this.open.getState().document.lines.map(({ id }) => id));
      await add();
      const added = this.open.getState().document.lines.find(({ id }) => !before.has(id));
      if (!added || !this.hasCell(added, 'quantity')) return false;
      if (!this.shownLines().includes(added)) this.open.reveal(added.id);
      this.justAdded = goBack && { lineId: added.id, goBack };
      return this.reach(added.id, 'quantity');
    });
  }

  private async reach(lineId: string, column: Column): Promise<boolean> {
    const key = keyOf(lineId, column);
    if (!this.inputs.has(key)) {
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, PATIENCE_MS);
        this.awaited = { key, onDrawn: () => resolve(clearTimeout(timer)) };
        const index = this.shownLines().findIndex(({ id }) => id === lineId);
        void this.list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
      });
    }
    this.inputs.get(key)?.focus();
    return this.inputs.has(key);
  }

  private shownLines(): readonly Line[] {
    return shownLines(this.open.getState());
  }

  private hasCell(line: Line, column: Column): boolean {
    if (column === 'unitPrice') return isGoods(line);
    return hasTypedQuantity(line) && !hasFixedQuantity(this.open.getState().document.header, line);
  }
}

const ofDocument = new WeakMap<OpenDocument, CellFocus | undefined>();

export function useCellFocus(open: OpenDocument, list: RefObject<ListRef | null>): CellFocus {
  const focus = useMemo(() => new CellFocus(open, list), [open, list]);
  useEffect(() => {
    // A second editor of the same document may lie under this one.
    const beneath = ofDocument.get(open);
    ofDocument.set(open, focus);
    return () => void ofDocument.set(open, beneath);
  }, [open, focus]);
  return focus;
}

/** For the picker, which stands beside the list and not in it. */
export const cellFocusOf = (open: OpenDocument) => ofDocument.get(open);
