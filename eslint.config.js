const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const noCycles = require('./scripts/lint/no-cycles');

/** The folders of src/ that each one may import. `app` may import them all. */
const uses = {
  pacing: [],
  domain: [],
  spreadsheet: [],
  import: ['domain', 'spreadsheet'],
  export: ['domain', 'spreadsheet'],
  store: ['domain'],
  platform: [],
  i18n: ['domain'],
  ui: ['domain', 'i18n'],
  data: ['domain', 'store', 'platform', 'i18n', 'ui'],
};
// Any folder may have long work to do.
for (const folder of Object.keys(uses)) if (folder !== 'pacing') uses[folder].push('pacing');
uses.parts = Object.keys(uses);
uses.screens = Object.keys(uses);
const features = readdirSync(`${__dirname}/src/screens`);
/** These run under Node and bare Hermes too. */
const pure = ['pacing', 'domain', 'spreadsheet', 'import', 'export', 'store'];
const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const textName =
  '/^(?!enterKeyHint)(.*(label|title|hint|message)|placeholder|description|detail|text|error|alt|confirm|cancel|suffix|heading)$/i';
const textProp = `JSXAttribute[name.name=${textName}]`;
/** Where text reaches a user: children, props, the parts of a toast, dialog or menu, and defaults. */
const shown = `:matches(${[
  textProp,
  `:matches(JSXElement, JSXFragment, ${textProp}) > JSXExpressionContainer`,
  `Property[key.name=${textName}]`,
  `VariableDeclarator[id.name=${textName}]`,
  `AssignmentPattern[left.name=${textName}]`,
].join(', ')})`;
const joined = ":matches(ConditionalExpression, LogicalExpression, BinaryExpression[operator='+'])";
const words =
  ':matches(Literal[value=/[a-z]/i][raw=/^["\']/], TemplateLiteral:has(> TemplateElement[value.cooked=/[a-z]/i]))';
const colourOrKey = 'Property > Literal[value=/^(#?[0-9A-Fa-f]{6}|[a-z]+([.][a-zA-Z]+)+)$/]';
const untranslated = [
  'JSXText[value=/[a-z]/i]',
  ...[0, 1, 2].map((depth) => [shown, ...Array(depth).fill(joined), words].join(' > ')),
].map((selector) => ({
  selector: `${selector}:not(${colourOrKey})`,
  message: 'Text that a user reads comes from t().',
}));

const isKind = `:matches(Identifier[name=/[kK]ind$/], MemberExpression[property.name='kind'], ChainExpression)`;
const comparison =
  ':matches(BinaryExpression[operator=/^[!=]==?$/], CallExpression[callee.name=/^(eq|ne)$/])';
const kindComparisons = [
  `:matches(${comparison}, SwitchCase) > Literal[value=/^(estimate|extra)$/]`,
  // Pricelists have kinds of these two names as well.
  `${comparison}:has(> ${isKind}:has(Identifier[name=/^(header|documents?)$/])) > Literal[value=/^(material|product)$/]`,
  `TemplateElement[value.raw=/kind *(=|!=|<>) *'(estimate|extra)'/]`,
].map((selector) => ({
  selector,
  message: 'Ask the descriptor in domain/documents/kinds.ts how a kind of document behaves.',
}));

const wholeIconSet = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/NAME, or every icon is bundled.',
  allowTypeImports: true,
};

function layer([folder, allowed]) {
  const others = [...Object.keys(uses), 'app'].filter(
    (other) => other !== folder && !allowed.includes(other),
  );
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${others.join('|')})(/|$)`,
      message: `${folder}/ may use ${allowed.join(' and ') || 'no other folder'}.`,
      // The platform implements interfaces that the folders above it declare.
      allowTypeImports: folder === 'platform',
    },
  ];
  if (pure.includes(folder)) {
    patterns.push({
      regex: '^(@?(react|expo)|@tanstack/react|@shopify/|lucide-|node:)',
      message: `${folder}/ imports no React, no Expo and nothing of Node.`,
    });
  }
  return {
    files: [`src/${folder}/**`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { paths: [wholeIconSet], patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'build', 'android', 'ios', '.expo', 'test-results', 'playwright-report']),
  expo,
  {
    plugins: { 'import-sort': importSort },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import-sort/imports': 'error',
      'no-restricted-imports': ['error', { paths: [wholeIconSet] }],
      // tsc checks these, and far sooner.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['src/**'],
    ignores: tests,
    plugins: { local: { rules: { 'no-cycles': noCycles } } },
    rules: { 'local/no-cycles': 'error' },
  },
  {
    files: ['src/**'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      // tsconfig's `lib` keeps out the rest, but this one comes with `findLast`.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Not every Hermes has it: sort a copy.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: tests,
    rules: { 'no-restricted-syntax': ['error', ...kindComparisons] },
  },
  {
    files: ['src/{app,screens,parts,data,ui,export,platform}/**'],
    ignores: tests,
    rules: { 'no-restricted-syntax': ['error', ...untranslated, ...kindComparisons] },
  },
  ...Object.entries(uses).map(layer),
  {
    files: ['src/screens/**'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: features.map((feature) => ({
            target: `src/screens/${feature}`,
            from: 'src/screens',
            except: [feature],
            message: 'Features share code through parts/, data/ and ui/.',
          })),
        },
      ],
    },
  },
  {
    // Jest's mock factories cannot import, and Playwright's fixtures look like hooks.
    files: tests,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': 'off',
    },
  },
]);
