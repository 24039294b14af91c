import { replaceEqualDeep } from '@tanstack/query-core';

import { type Document, isReadOnly } from '@/domain/document';
import type { Edit } from '@/domain/document-edits';
import { priceDocument, type Pricing } from '@/domain/pricing';

import { asStoreError, StoreError } from '../errors';
import type { Store, Transaction } from '../store';
import { type EditHistory, record, redo, startHistory, undo } from './edit-history';
import { getDocument } from './read';
import { saveDocument } from './save';

/** A field of the document or of one of its lines: `<id>/quantity`. */
export type FieldKey = `${string}/${string}`;

export interface DocumentState extends EditHistory {
  pricing: Pricing;
  /** What was typed into fields and is not valid. The document keeps their earlier values. */
  invalidText: Readonly<Partial<Record<FieldKey, string>>>;
  /** Why the last save failed, while the edits exist only on screen. */
  saveError: StoreError | null;
}

/** A document being worked on. Each edit shows at once, is saved behind it, and can be undone. */
export class OpenDocument {
  private state: DocumentState;
  private saved: Document;
  private saving: Promise<void> = Promise.resolve();
  private typing: { key: FieldKey; before: EditHistory } | null = null;
  private readonly listeners = new Set<() => void>();
  private stopWatching: (() => void) | undefined;

  constructor(
    private readonly store: Store,
    document: Document,
  ) {
    this.saved = document;
    const pricing = priceDocument(document.lines, document.header);
    this.state = { ...startHistory(document), pricing, invalidText: {}, saveError: null };
  }

  getState = (): DocumentState => this.state;

  /** The document, while it has edits that are not stored yet. */
  unsaved(): Document | null {
    return this.state.document === this.saved ? null : this.state.document;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    this.stopWatching ??= this.store.onCommit((write) => {
      // A read that fails, after a delete for instance, leaves the last state on screen.
      if (write !== this.saveChanges) this.refresh().catch(() => undefined);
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
    const history = record(this.state, edit(this.state.document));
    const ids = new Set([history.document.header, ...history.document.lines].map(({ id }) => id));
    this.change(
      history,
      this.invalidTextWhere((key) => ids.has(ownerOf(key))),
    );
  }

  /**
   * A keystroke: an edit, or the field's text when that is not valid. Each starts again from the
   * document as it was before the field was touched, so a half-typed value is never left stored and
   * one undo takes back the whole entry.
   */
  type(key: FieldKey, typed: Edit | string): void {
    if (this.typing?.key !== key) this.typing = { key, before: this.state };
    const { before } = this.typing;
    const others = this.invalidTextWhere((other) => other !== key);
    if (typeof typed === 'string') this.change(before, { ...others, [key]: typed });
    else this.change(record(before, typed(before.document)), others);
  }

  endTyping = (): void => {
    this.typing = null;
  };

  discardInvalidText(lineId: string): void {
    this.endTyping();
    this.publish({ invalidText: this.invalidTextWhere((key) => ownerOf(key) !== lineId) });
  }

  undo = (): void => this.travel(undo(this.state));
  redo = (): void => this.travel(redo(this.state));

  /** Saves what is unsaved, which is also how a failed save is retried. Never rejects. */
  save = (): Promise<void> => {
    this.saving = this.saving.then(async () => {
      const { document } = this.state;
      try {
        if (document !== this.saved) await this.store.write(this.saveChanges, this.saved, document);
        this.saved = document;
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
    if (Object.keys(invalidText).length > 0) throw new StoreError('invalidField');
    return document;
  }

  /** Takes up what other writes did to the document, such as a change of status. */
  async refresh(): Promise<void> {
    await this.save();
    const { saved } = this;
    const stored = replaceEqualDeep(saved, await this.store.read(getDocument, saved.header.id));
    if (stored === saved || this.state.saveError) return;
    if (this.state.document !== saved) return this.refresh();
    this.saved = stored;
    this.endTyping();
    this.publish(startHistory(stored));
  }

  private readonly saveChanges = (tx: Transaction, saved: Document, edited: Document) =>
    saveDocument(tx, saved, edited);

  private travel(history: EditHistory): void {
    this.endTyping();
    this.change(history, {});
  }

  private change(
    { past, document, future }: EditHistory,
    invalidText: DocumentState['invalidText'],
  ) {
    if (document !== this.state.document && isReadOnly(this.saved.header)) {
      throw new StoreError('estimateAccepted');
    }
    this.publish({ past, document, future, invalidText });
    void this.save();
  }

  private publish(changes: Partial<DocumentState>): void {
    const { document = this.state.document } = changes;
    const pricing =
      document === this.state.document
        ? this.state.pricing
        : priceDocument(document.lines, document.header);
    this.state = { ...this.state, ...changes, pricing };
    this.listeners.forEach((listener) => listener());
  }

  private invalidTextWhere(keep: (key: string) => boolean): DocumentState['invalidText'] {
    return Object.fromEntries(Object.entries(this.state.invalidText).filter(([key]) => keep(key)));
  }
}

function ownerOf(key: string): string {
  return key.slice(0, key.indexOf('/'));
}
