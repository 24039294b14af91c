/** HTML that is safe to place as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

/** Everything placed in the template is text, and escaped, unless it came from here. */
export function markup(fixed: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(
    fixed.reduce((source, part, index) => source + sourceOf(contents[index - 1]) + part),
  );
}

/** Markup's own characters, and halves of a character, which a phone cannot pass to its printer. */
const SPECIAL = /[&<>"'\ud800-\udfff]/gu;

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (content === false || content === null || content === undefined) return '';
  if (typeof content === 'object') return content.map(sourceOf).join('');
  return String(content).replace(SPECIAL, (found) => ENTITIES[found] ?? '\ufffd');
}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Text as a CSS string, which can close neither itself nor its style sheet. */
export function cssString(text: string): string {
  return `"${text.replace(/[^\w .-]/gu, (found) => `\\${found.codePointAt(0)?.toString(16)} `)}"`;
}
