import { breaksLock } from '@/domain/bills/lock';
import { withContents } from '@/domain/documents/arranging/moving';
import { type Document, isReadOnly } from '@/domain/documents/document';
import type { Edit } from '@/domain/documents/edits';
import { priceDocument, type Pricing } from '@/domain/pricing/pricing';
import { asStoreError, StoreError } from '@/store/db/errors';
import type { Store, Transaction } from '@/store/db/store';
import { changesDocument, getDocument } from '@/store/documents/read';
import { saveDocument } from '@/store/documents/save';

import { keepUnchanged } from '../keep-unchanged';
import {
  carryHeader,
  type EditHistory,
  rebase,
  record,
  redo,
  startHistory,
  undo,
} from './edit-history';
import {
  type FieldKey,
  hasInvalidText,
  type InvalidText,
  withoutHiddenFields,
  withoutRemovedLines,
  withoutText,
} from './invalid-text';
import { type DocumentView, PLAIN_VIEW, viewShowing } from './view';

export interface DocumentState extends EditHistory {
  pricing: Pricing;
  invalidText: InvalidText;
  /** How often that text has stopped an action, so that a screen can point it out each time. */
  refusals: number;
  /** How many keystrokes a locked bill has turned away. */
  lockedKeystrokes: number;
  /** Why the last save failed, while the edits exist only on screen. */
  saveError: StoreError | null;
  view: DocumentView;
}

/** A document being worked on. Each edit shows at once, is saved behind it, and can be undone. */
export class OpenDocument {
  private state: DocumentState;
  private saved: Document;
  private saving: Promise<void> = Promise.resolve();
  private typing: { key: FieldKey; before: EditHistory } | null = null;
  private readonly listeners = new Set<() => void>();
  private findSectionInView: (() => string | undefined) | undefined;
  private stopWatching: (() => void) | undefined;

  constructor(
    private readonly store: Store,
    document: Document,
  ) {
    this.saved = document;
    const pricing = priceDocument(document.lines, document.header);
    this.state = {
      ...startHistory(document),
      pricing,
      invalidText: {},
      refusals: 0,
      lockedKeystrokes: 0,
      saveError: null,
      view: PLAIN_VIEW,
    };
  }

  getState = (): DocumentState => this.state;

  /** The document, while it has edits that are not stored yet. */
  unsaved(): Document | null {
    return this.state.document === this.saved ? null : this.state.document;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    this.stopWatching ??= this.store.onCommit((write, changes) => {
      if (write === this.saveChanges) return;
      // Any commit may have made the room that a failed save needs.
      const isDue = this.state.saveError || changesDocument(changes, this.saved);
      // A read that fails, after a delete for instance, leaves the last state on screen.
      if (isDue) this.refresh().catch(() => undefined);
    });
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      this.stopWatching?.();
      this.stopWatching = undefined;
    };
  };

  edit(edit: Edit): void {
    this.endTyping();
    const edited = edit(this.state.document);
    if (breaksLock(this.state.document, edited)) throw new StoreError('billLocked');
    const history = record(this.state, edited);
    this.change(history, withoutRemovedLines(this.state.invalidText, history.document));
  }

  /**
   * A keystroke: an edit, or the field's text when that is not valid. Each starts again from the
   * document as it was before the field was touched, so a half-typed value is never left stored and
   * one undo takes back the whole entry.
   */
  type(key: FieldKey, typed: Edit | string): void {
    if (this.typing?.key !== key) this.typing = { key, before: this.state };
    const { before } = this.typing;
    const others = withoutText(this.state.invalidText, key);
    if (typeof typed === 'string') return this.change(before, { ...others, [key]: typed });
    const edited = typed(before.document);
    if (!breaksLock(before.document, edited)) return this.change(record(before, edited), others);
    this.publish({ invalidText: others, lockedKeystrokes: this.state.lockedKeystrokes + 1 });
  }

  endTyping = (): void => {
    this.typing = null;
  };

  discardInvalidText(keyOrLineId: string): void {
    this.endTyping();
    this.publish({ invalidText: withoutText(this.state.invalidText, keyOrLineId) });
  }

  changeView(changes: Partial<DocumentView>): void {
    this.publish({ view: { ...this.state.view, ...changes } });
  }

  /** Has the editor unfold what hides a line, and scroll to it. */
  reveal(id: string, viewPosition = 0.4): void {
    this.changeView({ ...viewShowing(this.state, id), goal: { id, viewPosition } });
  }

  startSelecting(id: string): void {
    this.changeView({ selected: withContents(this.state.document.lines, [id]) });
    this.reveal(id);
  }

  /** Where new lines go, as the `sectionId` of their place. Only the editor's list can tell. */
  sectionInView(): string | undefined {
    return this.findSectionInView?.();
  }

  setSectionFinder(find: () => string | undefined): void {
    this.findSectionInView = find;
  }

  /** An entry that is not valid is the last thing done, so it alone is taken back. */
  undo = (): void =>
    this.travel(hasInvalidText(this.state.invalidText) ? this.state : undo(this.state));
  redo = (): void => this.travel(redo(this.state));

  /** Saves what is unsaved, which is also how a failed save is retried. Never rejects. */
  save = (): Promise<void> => {
    this.saving = this.saving.then(async () => {
      const { document } = this.state;
      try {
        const isRenumbered =
          document !== this.saved &&
          (await this.store.write(this.saveChanges, this.saved, document));
        this.saved = document;
        if (isRenumbered) this.refresh().catch(() => undefined);
        if (this.state.saveError) this.publish({ saveError: null });
      } catch (error) {
        this.publish({ saveError: asStoreError(error) });
      }
    });
    return this.saving;
  };

  /** The document as stored. Sharing, signing and the like wait for this, and stop if it throws. */
  async settle(): Promise<Document> {
    await this.save();
    const { saveError, invalidText, document } = this.state;
    if (saveError) throw saveError;
    if (hasInvalidText(invalidText)) {
      this.publish({ refusals: this.state.refusals + 1 });
      throw new StoreError('invalidField');
    }
    return document;
  }

  /** Takes up what other writes did to the document, such as a change of status. */
  async refresh(): Promise<void> {
    await this.save();
    const { saved } = this;
    const stored = keepUnchanged(saved, await this.store.read(getDocument, saved.header.id));
    if (stored === saved || this.state.saveError) return;
    if (this.state.document !== saved) return this.refresh();
    this.saved = stored;
    if (stored.lines !== saved.lines || isReadOnly(stored.header)) this.endTyping();
    if (this.typing) this.typing.before = carryHeader(this.typing.before, saved, stored);
    const invalidText = withoutHiddenFields(this.state.invalidText, stored);
    const view = isReadOnly(stored.header)
      ? { ...this.state.view, selected: null }
      : this.state.view;
    this.publish({ ...rebase(this.state, stored), invalidText, view });
  }

  private readonly saveChanges = (tx: Transaction, saved: Document, edited: Document) =>
    saveDocument(tx, saved, edited);

  private travel(history: EditHistory): void {
    this.endTyping();
    this.change(history, {});
  }

  private change({ past, document, future }: EditHistory, invalidText: InvalidText) {
    if (document !== this.state.document && isReadOnly(this.saved.header)) {
      throw new StoreError('estimateAccepted');
    }
    this.publish({
      past,
      document,
      future,
      invalidText: withoutHiddenFields(invalidText, document),
    });
    void this.save();
  }

  private publish(changes: Partial<DocumentState>): void {
    const { document = this.state.document } = changes;
    const isEdited = document !== this.state.document;
    const pricing = isEdited ? priceDocument(document.lines, document.header) : this.state.pricing;
    let { view = this.state.view } = changes;
    // A line that enters a ticked section would be moved or deleted with it, so it is ticked too.
    if (isEdited && view.selected)
      view = { ...view, selected: withContents(document.lines, view.selected) };
    this.state = { ...this.state, ...changes, pricing, view };
    this.listeners.forEach((listener) => listener());
  }
}
