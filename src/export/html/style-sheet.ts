import type { Printable } from '@/domain/documents/printable';
import { PAGE_MARGIN } from '@/spreadsheet/write/worksheet';

import { INK } from '../paper';
import { cssString, Markup } from './safe-html';

const FACE = `-apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif`;

export function styleSheet({ paper, heading, number }: Printable): Markup {
  const foot = `font: 8pt ${FACE}; color: #${INK.muted};`;
  // A margin box at the top, though empty, keeps the browser from printing its own header.
  return new Markup(`
@page {
  size: ${paper};
  margin: ${PAGE_MARGIN}pt;
  @top-left { content: ''; }
  @bottom-left { content: ${cssString(`${heading} ${number}`)}; ${foot} }
  @bottom-right { content: counter(page) ' / ' counter(pages); ${foot} }
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 9.5pt/1.3 ${FACE}; color: #${INK.text}; overflow-wrap: anywhere; }
p, td, h2 { white-space: pre-wrap; }
h1 { font-size: 22pt; line-height: 1.1; }
h2 { font-size: 14pt; margin: 10pt 0 0; }
h3 { font-size: 7.5pt; letter-spacing: .06em; text-transform: uppercase; color: #${INK.muted}; margin-bottom: 2pt; break-after: avoid; }
.muted { color: #${INK.muted}; font-size: 8.5pt; font-weight: 400; }
header { display: flex; gap: 24pt; padding-bottom: 9pt; border-bottom: 2.5pt solid #${INK.accent}; }
.company { flex: 1; display: flex; flex-wrap: wrap; align-content: flex-start; gap: 6pt 10pt; }
.company b { font-size: 12pt; }
.identity { max-width: 50%; text-align: right; }
.identity b { display: block; font-size: 11pt; margin: 2pt 0 4pt; }
.parties { display: flex; flex-wrap: wrap; margin-top: 4pt; }
.parties section { width: 50%; padding: 8pt 12pt 0 0; }
.parties p:first-of-type { font-weight: 700; }
table { border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr:not(.long) { break-inside: avoid; }
/* No printer splits an inline box, while break-inside gives way to break-before. */
.follows { break-before: avoid; }
.follows > * { display: inline-table; vertical-align: top; }
.right { text-align: right; }
.lines { width: 100%; margin-top: 6pt; }
.lines th, .lines td { padding: 3.5pt 6pt; text-align: left; vertical-align: top; }
.lines td { border-bottom: .5pt solid #${INK.rule}; }
thead { display: table-header-group; }
thead th { background: #${INK.bar}; color: #${INK.onBar}; font-size: 8.5pt; white-space: nowrap; }
.section { break-after: avoid; }
.section td { background: #${INK.band}; font-weight: 700; border: 0; }
.inner td { background: none; border-bottom: .5pt solid #${INK.muted}; }
.section ~ .work + .percent td { border-top: 1.5pt solid #${INK.rule}; padding-top: 6pt; }
.lines .description { width: 100%; }
.lines .figure, .totals td { text-align: right; white-space: nowrap; }
.lines .packs { font-weight: 700; white-space: nowrap; }
.short { width: max-content; max-width: 90pt; color: #${INK.muted}; }
.totals { min-width: 46%; margin-top: 8pt; }
.totals th, .totals td { padding: 2pt 6pt; }
.totals th { text-align: left; font-weight: 400; }
.totals .total * { background: #${INK.accent}; font-size: 12pt; font-weight: 700; padding: 5pt 6pt; }
.note, .signing { margin-top: 12pt; }
.note > p { font-size: 8.5pt; margin-bottom: 1pt; }
.signing { width: 50%; }
.pad { min-height: 32pt; border-bottom: .5pt solid #${INK.muted}; margin-bottom: 2pt; }
.pad svg { display: block; fill: none; stroke: #${INK.text}; stroke-linecap: round; stroke-linejoin: round; }
`);
}
