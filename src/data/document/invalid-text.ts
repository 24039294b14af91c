import { type Document, isReadOnly, needsMaterialShare } from '@/domain/documents/document';

/** A field of the document or of one of its lines: `<id>/quantity`. */
export type FieldKey = `${string}/${string}`;

/** What was typed into fields and is not valid. The document keeps their earlier values. */
export type InvalidText = Readonly<Partial<Record<FieldKey, string>>>;

export function hasInvalidText(texts: InvalidText): boolean {
  return Object.keys(texts).length > 0;
}

export function hasInvalidField(texts: InvalidText, id: string): boolean {
  return Object.keys(texts).some((key) => key.startsWith(`${id}/`));
}

/** Without the text of one field, or of every field that belongs to an id. */
export function withoutText(texts: InvalidText, keyOrId: string): InvalidText {
  return textsWhere(texts, (id, field) => id !== keyOrId && `${id}/${field}` !== keyOrId);
}

export function withoutRemovedLines(texts: InvalidText, { header, lines }: Document): InvalidText {
  return textsWhere(texts, (id) => id === header.id || lines.some((line) => line.id === id));
}

/** A field that is no longer shown cannot be corrected, so it must not hold anything up. */
export function withoutHiddenFields(texts: InvalidText, { header, lines }: Document): InvalidText {
  return textsWhere(texts, (id, field) => {
    if (isReadOnly(header)) return false;
    if (field === 'vatRate') return header.chargesTax;
    if (field === 'materialShare')
      return lines.some((line) => line.id === id && needsMaterialShare(line, header));
    const isPrice = field === 'unitPrice' || field === 'cost';
    return !isPrice || !lines.some((line) => line.id === id && line.kind === 'percent');
  });
}

function textsWhere(texts: InvalidText, keep: (id: string, field: string) => boolean): InvalidText {
  return Object.fromEntries(
    Object.entries(texts).filter(([key]) => keep(...(key.split('/') as [string, string]))),
  );
}
