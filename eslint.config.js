import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettierConfig from 'eslint-config-prettier';
import globals from 'globals';

const REACT_FILES = ['apps/mobile/**/*.js', 'dev/preview/**/*.js'];
const TEST_FILES = ['**/tests/**', '**/__tests__/**', 'e2e/**'];
const TOOLING_FILES = [
  ...TEST_FILES,
  'benchmarks/**',
  'dev/**',
  'scripts/**',
  '**/*.config.{js,cjs}',
];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Production code must not import dev/.' };

const UNAWAITED_PROPERTY = {
  selector: "ExpressionStatement > CallExpression > [object.name='fc'][property.name='assert']",
  message: 'fc.assert returns a promise. Without await, the test passes when the property fails.',
};

const UNSUPPORTED_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

/** Node and browsers have these, so neither a test nor the preview would reveal their use. */
const MEMBERS_MISSING_FROM_HERMES = [
  ...UNSUPPORTED_INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
  ...['formatRange', 'formatRangeToParts', 'toSorted'].map((property) => ({ property })),
  ...['Atomics', 'Temporal', 'WebAssembly'].map((object) => ({ object })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'try' },
  { object: 'crypto', allowProperties: ['getRandomValues'] },
].map((member) => ({
  ...member,
  message: 'Hermes, the JavaScript engine of the app, lacks this.',
}));

/** Returns a config that forbids `files` to import from dev/ or from any of `directories`. */
function restrictImports(files, directories) {
  const layerImports = {
    regex: `^(\\.{1,2}/|@pipit/)(.*/)?(${directories.join('|')})/`,
    message: 'This import breaks the dependency rules in docs/architecture.md.',
  };

  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, layerImports] }] },
  };
}

export default [
  {
    ignores: ['.data', 'build', 'screenshots', 'test-results', 'apps/mobile/{ios,android,vendor}'],
  },
  // Codegen specs have Flow annotations, which ESLint cannot parse.
  { ignores: ['apps/mobile/src/platform/specs'] },

  plugins.stylistic,
  plugins.importX,
  ...configs.base.recommended,
  ...[plugins.react, plugins.reactHooks, plugins.reactA11y, ...configs.react.recommended].map(
    (config) => ({ ...config, files: REACT_FILES }),
  ),
  prettierConfig,

  {
    languageOptions: {
      ecmaVersion: 'latest',
      globals: globals.node,
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // React Native packages ship Flow syntax, which the import rules cannot parse.
    settings: { 'import-x/ignore': ['node_modules', '/platform/specs/'] },
    rules: {
      curly: ['error', 'all'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import-x/prefer-default-export': 'off',
      // Node's ES modules need the extension; Metro and Jest accept it.
      'import-x/extensions': ['error', 'ignorePackages'],
      'import-x/no-useless-path-segments': ['error', { noUselessIndex: false }],
      'import-x/no-rename-default': 'off',
      // Node and Hermes run for...of natively, and ordered writes must await one at a time.
      'no-await-in-loop': 'off',
      'no-restricted-syntax': [
        'error',
        'ForInStatement',
        'LabeledStatement',
        'WithStatement',
        UNAWAITED_PROPERTY,
      ],
    },
  },
  {
    files: REACT_FILES,
    languageOptions: { globals: { ...globals.browser, __DEV__: 'readonly' } },
    rules: {
      // The rule is for HTML headings, and mistakes every Text for one.
      'jsx-a11y/heading-has-content': 'off',
      'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
      'react/jsx-props-no-spreading': 'off',
      'react/react-in-jsx-scope': 'off',
      // React 19 ignores defaultProps; optional props use default parameters.
      'react/require-default-props': 'off',
    },
  },
  {
    files: ['apps/mobile/**', 'packages/domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MEMBERS_MISSING_FROM_HERMES] },
  },
  // Test and build tools are declared once, in the root package.json. knip checks them.
  { files: TOOLING_FILES, rules: { 'import-x/no-extraneous-dependencies': 'off' } },
  { files: ['apps/mobile/__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['apps/server/cli/**', 'benchmarks/**', 'dev/**', 'scripts/**'],
    rules: { 'no-console': 'off' },
  },

  restrictImports(['packages/domain/**'], ['apps', 'mobile', 'server']),
  restrictImports(['apps/server/**'], ['mobile']),
  restrictImports(['apps/server/routes/**'], ['mobile', 'services']),
  restrictImports(['apps/server/controllers/**'], ['mobile', 'routes']),
  restrictImports(
    ['apps/server/{services,realtime,jobs,cli}/**'],
    ['mobile', 'routes', 'controllers'],
  ),
  restrictImports(['apps/server/lib/**'], ['mobile', 'routes', 'controllers', 'services']),
  restrictImports(['apps/mobile/**'], ['server']),
  restrictImports(['apps/mobile/src/{screens,navigation}/**'], ['server', 'platform']),
  restrictImports(
    ['apps/mobile/src/{components,hooks,context,design-system}/**'],
    ['server', 'platform', 'screens'],
  ),
  restrictImports(
    ['apps/mobile/src/{services,utils}/**'],
    ['server', 'platform', 'screens', 'components', 'hooks', 'context'],
  ),
];
