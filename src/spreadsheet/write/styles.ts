import type { CellStyle } from './sheet';
import { escapeXml, listXml, MAIN, Table } from './xml';

export const DEFAULT_FONT_SIZE = 10;
/** Lower ids belong to the built-in formats. */
const FIRST_FORMAT_ID = 164;
/** Excel offers to repair a file that passes these. */
const MAX_FORMATS = 200;
const MAX_FORMAT_CHARACTERS = 255;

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
      .slice(0, MAX_FORMATS)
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

  /** A format that Excel has no room for is left out: the number stays as it is. */
  private formatId(format: string | undefined): number {
    if (!format || format.length > MAX_FORMAT_CHARACTERS) return 0;
    const index = this.formats.indexOf(format);
    return index < MAX_FORMATS ? FIRST_FORMAT_ID + index : 0;
  }

  private styleXml(style: CellStyle): string {
    const { format, align = 'general', vertical = 'top', wrap, indent = 0 } = style;
    return (
      `<xf numFmtId="${this.formatId(format)}"` +
      ` fontId="${this.fonts.indexOf(fontXml(style))}" fillId="${this.fills.indexOf(fillXml(style))}"` +
      ` borderId="${this.borders.indexOf(borderXml(style))}" xfId="0"` +
      ' applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
      `<alignment horizontal="${align}" vertical="${vertical}" wrapText="${wrap ? 1 : 0}" indent="${indent}"/></xf>`
    );
  }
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
