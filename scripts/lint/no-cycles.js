// eslint-plugin-import's no-cycle skips imports of types, which tie files together all the same.
const { existsSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const ts = require('typescript');

const SOURCE = path.resolve(__dirname, '../../src');
const ENDINGS = ['.ts', '.tsx', '.web.ts', '.web.tsx', '/index.ts', '/index.tsx'];

/** A file's imports from src/, each with its place in the text. A twin for the web counts too. */
function importsIn(file, text) {
  return ts.preProcessFile(text, true, true).importedFiles.flatMap(({ fileName, pos }) => {
    if (!/^(\.|@\/)/.test(fileName)) return [];
    const base = path.resolve(path.dirname(file), fileName.replace(/^@\//, `${SOURCE}/`));
    return ENDINGS.map((ending) => base + ending)
      .filter((target) => target !== file && existsSync(target))
      .map((target) => ({ target, pos }));
  });
}

const known = new Map();

/** An editor lints for hours in one process, so a file is read again when it has changed. */
function importsOf(file) {
  const changedAt = statSync(file, { throwIfNoEntry: false })?.mtimeMs;
  if (changedAt === undefined) return [];
  if (known.get(file)?.changedAt !== changedAt) {
    known.set(file, { changedAt, imports: importsIn(file, readFileSync(file, 'utf8')) });
  }
  return known.get(file).imports;
}

/** The files that lead from one to the other, if any do. */
function findWay(from, to, seen) {
  if (from === to) return [to];
  if (seen.has(from)) return undefined;
  seen.add(from);
  for (const { target } of importsOf(from)) {
    const rest = findWay(target, to, seen);
    if (rest) return [from, ...rest];
  }
}

module.exports = {
  meta: { type: 'problem', messages: { cycle: 'This import leads back here: {{way}}.' } },
  create: ({ filename, sourceCode, report }) => ({
    Program() {
      const seen = new Set();
      for (const { target, pos } of importsIn(filename, sourceCode.text)) {
        const way = findWay(target, filename, seen)?.map((file) => path.relative(SOURCE, file));
        if (!way) continue;
        const loc = sourceCode.getLocFromIndex(pos);
        report({ loc, messageId: 'cycle', data: { way: way.join(' > ') } });
      }
    },
  }),
};
