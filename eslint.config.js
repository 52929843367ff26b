import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/test/**', 'e2e/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test)(/|$)',
  message: 'Production code must not import dev/ or test/. Pass the dependency in from an entry point.',
};

const OPERATOR_FORMAT_IMPORTS = {
  group: ['gtfs-realtime-bindings', 'csv-parse', 'yauzl'],
  message: "WMATA's formats are decoded in feeds/ and gtfs/ only.",
};

const NON_CORE_IMPORTS = {
  regex: '^(?!\\.|zod|unicode-segmenter)',
  message: 'packages/core is pure: it imports no framework, storage or Node.js module.',
};

const SYSTEM_CLOCK_MESSAGE = 'packages/core does not read the clock. Take currentTime as a parameter.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/coverage', '**/expo-env.d.ts', 'apps/mobile/android', 'apps/mobile/ios']),
  { files: ['apps/mobile/**'], extends: [expoConfig] },
  // Expo's configuration registers this plugin for the app.
  { ignores: ['apps/mobile/**'], plugins: { import: importPlugin } },
  {
    files: ['**/*.{js,ts,tsx}'],
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/**'],
    ignores: ['**/dev/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: ['apps/api/**'],
    ignores: ['apps/api/{dev,feeds,gtfs}/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, OPERATOR_FORMAT_IMPORTS] }] },
  },
  {
    files: ['packages/core/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, NON_CORE_IMPORTS] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: SYSTEM_CLOCK_MESSAGE }],
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: SYSTEM_CLOCK_MESSAGE },
      ],
    },
  }
);
