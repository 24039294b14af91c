import type { CellStyle } from './sheet';
import { escapeXml, MAIN, Table } from './xml';

export const DEFAULT_FONT_SIZE = 10;
/** Lower ids belong to the built-in formats. */
const FIRST_FORMAT_ID = 164;

export class Styles {
  private readonly known = new Map<CellStyle, number>();
  private readonly formats = new Table();
  private readonly fonts = new Table(fontXml({}));
  // Excel reserves the first two fills.
  private readonly fills = new Table(
    fillXml({}),
    '<fill><patternFill patternType="gray125"/></fill>',
  );
  private readonly borders = new Table(borderXml({}));
  private readonly styles = new Table(this.styleXml({}));

  indexOf(style: CellStyle | undefined): number {
    if (!style) return 0;
    let index = this.known.get(style);
    if (index === undefined)
      this.known.set(style, (index = this.styles.indexOf(this.styleXml(style))));
    return index;
  }

  toXml(): string {
    const formats = this.formats
      .values()
      .map(
        (code, index) =>
          `<numFmt numFmtId="${FIRST_FORMAT_ID + index}" formatCode="${escapeXml(code)}"/>`,
      );
    return [
      `<styleSheet xmlns="${MAIN}">`,
      listXml('numFmts', formats),
      listXml('fonts', this.fonts.values()),
      listXml('fills', this.fills.values()),
      listXml('borders', this.borders.values()),
      listXml('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
      listXml('cellXfs', this.styles.values()),
      listXml('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
      '</styleSheet>',
    ].join('');
  }

  private styleXml(style: CellStyle): string {
    const { format, align = 'general', vertical = 'top', wrap, indent = 0 } = style;
    return (
      `<xf numFmtId="${format ? FIRST_FORMAT_ID + this.formats.indexOf(format) : 0}"` +
      ` fontId="${this.fonts.indexOf(fontXml(style))}" fillId="${this.fills.indexOf(fillXml(style))}"` +
      ` borderId="${this.borders.indexOf(borderXml(style))}" xfId="0"` +
      ' applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
      `<alignment horizontal="${align}" vertical="${vertical}" wrapText="${wrap ? 1 : 0}" indent="${indent}"/></xf>`
    );
  }
}

function listXml(tag: string, entries: string[]): string {
  return entries.length > 0 ? `<${tag} count="${entries.length}">${entries.join('')}</${tag}>` : '';
}

function fontXml({ bold, italic, size = DEFAULT_FONT_SIZE, color = '000000' }: CellStyle): string {
  const face = `<sz val="${size}"/><color rgb="FF${color}"/><name val="Arial"/><family val="2"/>`;
  return `<font>${bold ? '<b/>' : ''}${italic ? '<i/>' : ''}${face}</font>`;
}

function fillXml({ fill }: CellStyle): string {
  return fill
    ? `<fill><patternFill patternType="solid"><fgColor rgb="FF${fill}"/></patternFill></fill>`
    : '<fill><patternFill patternType="none"/></fill>';
}

function borderXml({ lineAbove, lineBelow }: CellStyle): string {
  const side = (tag: string, color?: string) =>
    color ? `<${tag} style="thin"><color rgb="FF${color}"/></${tag}>` : `<${tag}/>`;
  return `<border><left/><right/>${side('top', lineAbove)}${side('bottom', lineBelow)}<diagonal/></border>`;
}
