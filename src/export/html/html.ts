import { type Logo, logoUri } from '@/domain/directory/logo';
import type { Signature } from '@/domain/documents/document';
import {
  type ColumnKey,
  detailsOnPaper,
  type Passage,
  type Printable,
  type PrintedRow,
  rowsOnPaper,
  totalLabel,
} from '@/domain/documents/printable';

import { fitted, LOGO_BOX, SIGNATURE_BOX } from '../paper';
import { markup } from './safe-html';
import { styleSheet } from './style-sheet';

const FIGURES: ColumnKey[] = ['quantity', 'unitPrice', 'taxed', 'rate', 'amount'];
/** A row of more characters may not fit a page, and keeping it whole would only leave one blank. */
const LONG_TEXT = 2_000;
const PEN_POINTS = 1.25;

/** A page that needs nothing from elsewhere, for a printer or a PDF. */
export function toHtml(printable: Printable, logo: Logo | null): string {
  const { language, name, title, parties, notes, optionsHeading } = printable;
  const rows = rowsOnPaper(printable);
  const options = rows.filter((row) => row.isLeftOut);
  return markup`<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title><style>${styleSheet(printable)}</style></head><body>
${letterhead(printable, logo)}
<div class="parties">${parties.map((party) => markup`<section>${passage(party)}</section>`)}</div>
${title && markup`<h2>${title}</h2>`}
${table(
  printable,
  rows.filter((row) => !row.isLeftOut),
)}
${totals(printable)}
${options.length > 0 && markup`<section class="note"><h3>${optionsHeading}</h3>${table(printable, options)}</section>`}
${notes.map((note) => markup`<section class="note">${passage(note)}</section>`)}
${signing(printable)}
</body></html>`.source;
}

function letterhead({ company, heading, number, facts }: Printable, logo: Logo | null) {
  const size = logo && fitted(logo, LOGO_BOX);
  return markup`<header><div class="company">
${logo && size && markup`<img alt="" src="${logoUri(logo)}" style="width:${size.width}pt;height:${size.height}pt">`}
<div><b>${company.name}</b><p class="muted">${company.lines.join('\n')}</p></div></div>
<div class="identity"><h1>${heading}</h1><b>${number}</b>
${facts.map(({ label, text }) => markup`<p><span class="muted">${label}</span>  ${text}</p>`)}</div></header>`;
}

function passage({ label, lines }: Passage) {
  return markup`${label && markup`<h3>${label}</h3>`}${lines.map((line) => markup`<p>${line}</p>`)}`;
}

function table({ columns }: Printable, rows: PrintedRow[]) {
  const classOf = (key: ColumnKey) => (FIGURES.includes(key) ? 'figure' : key);

  function cell(row: PrintedRow, key: ColumnKey) {
    const content = row[key];
    if (typeof content === 'object') return content.text;
    if (key === 'code' || key === 'unit') return markup`<p class="short">${content}</p>`;
    if (key !== 'description') return content;
    return markup`${content}${detailsOnPaper(row).map((detail) => markup`<p class="muted">${detail}</p>`)}`;
  }

  function line(row: PrintedRow) {
    if (row.kind !== 'section') {
      const isLong = [row.description, row.details].join().length > LONG_TEXT;
      return markup`<tr class="${row.kind}${isLong && ' long'}">${columns.map(({ key }) => markup`<td class="${classOf(key)}">${cell(row, key)}</td>`)}</tr>`;
    }
    const { depth, amount } = row;
    return markup`<tr class="section${depth > 0 && ' inner'}"><td colspan="${columns.length - (amount ? 1 : 0)}">${cell(row, 'description')}</td>${amount && markup`<td class="figure">${amount.text}</td>`}</tr>`;
  }

  const head = columns.map(({ key, label }) => markup`<th class="${classOf(key)}">${label}</th>`);
  return markup`<table class="lines"><thead><tr>${head}</tr></thead><tbody>${rows.map(line)}</tbody></table>`;
}

function totals(printable: Printable) {
  const rows = printable.totals.map(
    (total) =>
      markup`<tr class="${total.kind}"><th>${totalLabel(total)}</th><td>${total.amount.text}</td></tr>`,
  );
  return (
    rows.length > 0 &&
    markup`<div class="follows right"><table class="totals">${rows}</table></div>`
  );
}

function signing({ signing: place }: Printable) {
  return (
    place &&
    markup`<div class="follows"><section class="signing"><h3>${place.label}</h3>
<div class="pad">${place.signature && strokes(place.signature)}</div><p class="muted">${place.caption}</p></section></div>`
  );
}

function strokes(signature: Signature) {
  const { width, height, scale } = fitted(signature, SIGNATURE_BOX);
  return markup`<svg width="${width}pt" height="${height}pt" viewBox="0 0 ${signature.width} ${signature.height}">
<path d="${signature.path}" stroke-width="${PEN_POINTS / scale}"/></svg>`;
}
