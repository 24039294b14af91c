import { findRow, linesOf } from '../stored';

const isHeading = (line) => line.kind === 'section';
const isPercent = (line) => line.kind === 'percent';

/** The screens that a new line passes through on its way into the document. */
const ON_THE_WAY = /^(Line|Section|Picker|Measure|Markup)$/;

/** A new line lands where it was asked for: in its section, or as a heading just above its line. */
export function newLines() {
  let asked;

  return ({ action, before, after }) => {
    const { route, params, documentId } = before.screen;
    if (route === 'Section' && action.english === 'Add lines' && after.screen.route !== route) {
      asked = { documentId, sectionId: params.lineId };
    } else if (action.english === 'Start a section here') {
      asked = { documentId, aboveId: params.lineId };
    } else if (action.english === 'Add a sub-section') {
      asked = { documentId, sectionId: params.lineId };
    } else if (/^(back|open)$/.test(action.kind) || action.english === 'Duplicate line') {
      asked = undefined;
    }
    const fault = asked && misplaced(asked, before.tables, after.tables);
    if (!ON_THE_WAY.test(after.screen.route)) asked = undefined;
    return fault;
  };
}

function misplaced({ documentId, sectionId, aboveId }, before, after) {
  const lines = linesOf(after, documentId);
  const at = lines.findIndex(({ id }) => !findRow(before.lines, id));
  const wanted = findRow(lines, sectionId ?? aboveId);
  if (at < 0 || !wanted) return;
  const name = `"${lines[at].description}"`;

  if (aboveId) {
    return lines[at + 1] !== wanted && `${name} is not just above "${wanted.description}".`;
  }
  // A sub-section comes after its elder siblings, whose headings are as deep as its own.
  const canHold = (line) =>
    isHeading(line) && (!isHeading(lines[at]) || line.depth < lines[at].depth);
  const heading = lines.slice(0, at).findLast(canHold);
  if (heading !== wanted) {
    return `${name} was added to "${wanted.description}" but is under "${heading?.description}".`;
  }
  if (isPercent(lines[at - 1]) && !isPercent(lines[at])) {
    return `${name} went below the closing percent line "${lines[at - 1].description}".`;
  }
}
