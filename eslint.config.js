const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const IMPORT_RULES = {
  dev: {
    regex: '^(\\.\\.?/)+dev/|^firnline-dev',
    message: 'Production code must not import from dev/.',
  },
  testing: { regex: '^@/testing', message: 'Only tests import src/testing.' },
  adapters: { regex: '^@/adapters', message: 'Get device services from useServices().' },
  nativeModules: {
    regex:
      '^(expo-(document-picker|file-system|image-manipulator|image-picker|location|notifications|secure-store|sharing)|@rnmapbox/maps|@react-native-community/datetimepicker)(/|$)',
    message: 'Only src/adapters imports this module. Use useServices().',
  },
  httpClient: {
    regex: '^@/api/client$',
    message: "Only a feature's api.ts and src/sync call the HTTP client.",
  },
  featureInternals: {
    regex: '^@/features/[^/]+/',
    message: "Import another feature through its index.ts, and this feature's files by path.",
  },
  features: { regex: '^@/features/', message: 'Shared directories import no feature.' },
  flashList: {
    regex: '^@shopify/flash-list$',
    allowTypeImports: true,
    message: 'Use VirtualList from @/components/ui.',
  },
  zod: {
    regex: '^(zod(/v4.*|/mini)?|@hookform/resolvers/zod)$',
    message: "Use zod/v3 and standardSchemaResolver: Zod 4's entry points bundle every locale.",
  },
  barrels: {
    regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    allowTypeImports: true,
    message: 'Import by path: the package root adds all of its modules to the bundle.',
  },
};

/** Applies every entry of IMPORT_RULES to `files`, except those named in `exemptions`. */
function restrictImports(files, exemptions) {
  const patterns = Object.entries(IMPORT_RULES)
    .filter(([name]) => !exemptions.includes(name))
    .map(([, pattern]) => pattern);
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** Forbids a relative import that leaves its feature from `depth` directories below the root. */
function restrictRelativeImports(depth) {
  const pattern = { regex: `^(\\.\\./){${depth + 1}}`, message: 'Use @/ to leave this feature.' };
  return {
    files: [`src/features/*/${'*/'.repeat(depth)}*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Take colors from src/theme.',
};
const WEB_BRANCH = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'src/ is phone code. Pass a stand-in from dev/ instead.',
};

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'server', 'test-results', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      // These parse every imported module to repeat checks that tsc already makes.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'max-lines': ['error', 350],
    },
  },
  {
    files: ['src/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  restrictImports(['src/**'], []),
  restrictImports(['index.ts'], ['adapters']),
  restrictImports(['src/adapters/**'], ['nativeModules']),
  restrictImports(['src/components/ui/VirtualList.tsx'], ['flashList']),
  restrictImports(['src/api/**', 'src/sync/**'], ['httpClient']),
  restrictImports(['src/features/**'], ['features']),
  restrictImports(['src/features/*/api.ts'], ['features', 'httpClient']),
  restrictImports(['src/*.{ts,tsx}', 'src/navigation/**'], ['features', 'featureInternals']),
  restrictImports(
    ['src/testing/**', 'src/**/*.test.{ts,tsx}'],
    ['features', 'featureInternals', 'httpClient', 'nativeModules', 'testing'],
  ),
  [0, 1, 2].map(restrictRelativeImports),
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL, WEB_BRANCH] },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Playwright's fixtures call a function named `use`, and destructure an empty first argument.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
