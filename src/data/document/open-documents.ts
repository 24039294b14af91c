import { useCallback, useSyncExternalStore } from 'react';

import type { Document } from '@/domain/documents/document';
import type { Store } from '@/store/db/store';
import { getDocument } from '@/store/documents/read';

import { keepUnchanged } from '../keep-unchanged';
import { useStore } from '../reads';
import { OpenDocument } from './open-document';

interface Entry {
  outcome?: OpenDocument | Error;
  screens: Set<() => void>;
}

/** The documents that screens have open. Screens of one document share its edits and its undo. */
class OpenDocuments {
  private readonly entries = new Map<string, Entry>();
  private readonly carriedOver = new Map<string, Document>();

  constructor(private readonly store: Store) {}

  outcomeOf(id: string) {
    return this.entries.get(id)?.outcome;
  }

  /** Opens the document if need be, and keeps it open until the returned function is called. */
  hold(id: string, onOpened: () => void): () => void {
    const { screens } = this.entries.get(id) ?? this.open(id);
    screens.add(onOpened);
    return () => {
      screens.delete(onOpened);
      // A screen that replaces another takes hold a moment after that one has let go.
      void Promise.resolve().then(() => screens.size === 0 && this.entries.delete(id));
    };
  }

  /** Edits of the last launch that are not stored. Each is made again when its document opens. */
  carryOver(edited: readonly Document[]): void {
    for (const document of edited) {
      const { id } = document.header;
      this.carriedOver.set(id, document);
      // A later change to the document, a restore for one, must not be overwritten.
      this.store.onCommit(
        (_, changes) => changes.hasRow('documents', id) && this.carriedOver.delete(id),
      );
    }
  }

  /** Those with edits that are not stored yet. */
  unsaved(): Document[] {
    const open = [...this.entries.values()].flatMap(({ outcome }) =>
      outcome instanceof OpenDocument ? (outcome.unsaved() ?? []) : [],
    );
    return [...open, ...this.carriedOver.values()];
  }

  private open(id: string): Entry {
    const entry: Entry = { screens: new Set() };
    this.entries.set(id, entry);
    void this.store
      .read(getDocument, id)
      .then((stored) => {
        const open = new OpenDocument(this.store, stored);
        const edited = this.carriedOver.get(id);
        this.carriedOver.delete(id);
        if (edited) open.edit(() => keepUnchanged(stored, edited));
        return open;
      })
      .catch((error: Error) => error)
      .then((outcome) => {
        entry.outcome = outcome;
        entry.screens.forEach((onOpened) => onOpened());
      });
    return entry;
  }
}

const byStore = new WeakMap<Store, OpenDocuments>();

export function openDocumentsOf(store: Store): OpenDocuments {
  const documents = byStore.get(store) ?? new OpenDocuments(store);
  byStore.set(store, documents);
  return documents;
}

/** Undefined while it is being read. */
export function useOpenDocument(id: string): OpenDocument | undefined {
  const documents = openDocumentsOf(useStore());
  const hold = useCallback((onOpened: () => void) => documents.hold(id, onOpened), [documents, id]);
  const outcome = useSyncExternalStore(hold, () => documents.outcomeOf(id));
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
