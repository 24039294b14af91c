import { useMemo } from 'react';

import { useRead, useStore } from '@/data/reads';
import { type Document, type DocumentHeader, isReadOnly } from '@/domain/documents/document';
import { isForClient, type OfKind } from '@/domain/documents/kinds';
import type { Printable } from '@/domain/documents/printable';
import { buildPrintable, type Version } from '@/export/printable/build';
import { supportedLanguage } from '@/i18n/languages';
import { createLocale, type Locale } from '@/i18n/locale';
import type { Database } from '@/store/db/store';
import { getAcceptedPrintable } from '@/store/documents/accepted';
import { getDocumentContext } from '@/store/documents/context';
import { useLocale } from '@/ui/theme/locale';

/** An accepted document is not built again: it stays as the copy that was kept of it. */
async function readSources(db: Database, id: string) {
  return {
    context: await getDocumentContext(db, id),
    accepted: await getAcceptedPrintable(db, id),
  };
}
type Sources = Awaited<ReturnType<typeof readSources>>;

/** The document as its client may see it, and the locale that it is written in. Undefined at first. */
export function usePrintable(
  document: Document,
): { printable: Printable; locale: Locale } | undefined {
  const own = useLocale();
  const { header } = document;
  const sources = useRead(readSources, header.id);
  const language = sources && readersLanguage(header, sources, own);
  const locale = useMemo(() => language && localeFor(language, own), [language, own]);
  return useMemo(
    () =>
      sources && locale ? { printable: printableOf(document, sources, locale), locale } : undefined,
    [document, sources, locale],
  );
}

/** The same for an action, which needs it once. */
export function useMakePrintable() {
  const own = useLocale();
  const store = useStore();
  return async (document: Document, version?: Version): Promise<Printable> => {
    const sources = await store.read(readSources, document.header.id);
    const locale = localeFor(readersLanguage(document.header, sources, own), own);
    return printableOf(document, sources, locale, version);
  };
}

/** For words that the app writes into a document, such as a title. Undefined at first. */
export function useReadersLocale(header: DocumentHeader): Locale | undefined {
  const own = useLocale();
  const context = useRead(getDocumentContext, header.id);
  const language = context && readersLanguage(header, { context, accepted: null }, own);
  return useMemo(() => language && localeFor(language, own), [language, own]);
}

function printableOf(document: Document, sources: Sources, locale: Locale, version?: Version) {
  const kept = isReadOnly(document.header) ? sources.accepted : null;
  return kept ?? buildPrintable(document, sources.context, locale, version);
}

/** Lists go to the office or a supplier, whatever language the client reads. */
function readersLanguage(header: OfKind, { context, accepted }: Sources, own: Locale) {
  const clients = isForClient(header) ? context.client.language : null;
  return supportedLanguage(accepted?.language, clients, own.language);
}

function localeFor(language: Locale['language'], own: Locale): Locale {
  return language === own.language ? own : createLocale(language, own.region, own.isUS);
}
