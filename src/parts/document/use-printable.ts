import { useMemo } from 'react';

import { useRead, useStore } from '@/data/reads';
import type { Document } from '@/domain/documents/document';
import type { DocumentContext } from '@/domain/documents/fields';
import { type DocumentKind, isForClient } from '@/domain/documents/kinds';
import type { Printable } from '@/domain/documents/printable';
import { buildPrintable, type Version } from '@/export/printable/build';
import { supportedLanguage } from '@/i18n/languages';
import { createLocale, type Locale } from '@/i18n/locale';
import { getDocumentContext } from '@/store/documents/context';
import { useLocale } from '@/ui/theme/locale';

/** The document as its client may see it, and the locale that it is written in. Undefined at first. */
export function usePrintable(
  document: Document,
): { printable: Printable; locale: Locale } | undefined {
  const own = useLocale();
  const { id, kind } = document.header;
  const context = useRead(getDocumentContext, id);
  const locale = useMemo(() => context && readersLocale(kind, context, own), [kind, context, own]);
  return useMemo(
    () => context && locale && { printable: buildPrintable(document, context, locale), locale },
    [document, context, locale],
  );
}

/** The same for an action, which needs it once. */
export function useMakePrintable() {
  const own = useLocale();
  const store = useStore();
  return async (document: Document, version?: Version): Promise<Printable> => {
    const { id, kind } = document.header;
    const context = await store.read(getDocumentContext, id);
    return buildPrintable(document, context, readersLocale(kind, context, own), version);
  };
}

/** Lists go to the office or a supplier, whatever language the client reads. */
function readersLocale(kind: DocumentKind, { client }: DocumentContext, own: Locale): Locale {
  const language = supportedLanguage(isForClient({ kind }) ? client.language : null, own.language);
  return language === own.language ? own : createLocale(language, own.region);
}
