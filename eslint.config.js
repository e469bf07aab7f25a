const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

/** Directories of src/, highest first. A directory never imports from an earlier row. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['workflows'],
  ['sync', 'store'],
  ['services', 'api'],
  ['domain'],
];

const getSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((directory) =>
    LAYERS.slice(0, layerIndex)
      .flat()
      .map((higherDirectory) => ({
        target: getSourcePath(directory),
        from: getSourcePath(higherDirectory),
        except: directory === 'screens' ? ['./routes.ts'] : [],
        message: `src/${directory} is a lower layer than src/${higherDirectory}.`,
      })),
  ),
);

const isolationZones = [
  {
    target: './src/components',
    from: ['hooks', 'workflows', 'sync', 'store', 'services'].map(getSourcePath),
    message: 'Components receive data and services through props.',
  },
  {
    target: './src/components',
    from: './src/api',
    except: ['./apiError.ts'],
    message: 'Components use only the generated types and the errors of src/api.',
  },
  { target: './src/domain', from: ['i18n', 'theme'].map(getSourcePath) },
  {
    target: ['./src', './index.ts', './app.config.ts'],
    from: ['./dev', './e2e', './src/testing'],
    message: 'Production code must work without development and test code.',
  },
];

/** The generated API types are allowed in every layer. */
function allowGeneratedTypes(zone) {
  return zone.from === './src/api' ? { ...zone, except: [...zone.except, './schema.d.ts'] } : zone;
}

const barrelImports = [
  ['lucide-react-native', 'lucide-react-native/icons/<name>'],
  ['lucide-react-native/icons', 'lucide-react-native/icons/<name>'],
  // The root entry re-exports zod's error messages in every language.
  ['zod', 'zod/v3'],
  ['date-fns', 'date-fns/<function>'],
  ['date-fns/locale', 'date-fns/locale/<code>'],
].map(([name, replacement]) => ({
  name,
  message: `Import from ${replacement}: Metro bundles every module of a barrel file.`,
  allowTypeImports: true,
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '.data',
    'android',
    'coverage',
    'ios',
    'playwright-report',
    'server',
    'src/api/schema.d.ts',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and the rules parse every imported package to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
      // Metro resolves static assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(jpg|png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts', 'app.config.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...isolationZones].map(allowGeneratedTypes) },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in to App from the dev entry instead.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      // Asymmetric matchers are typed `any`, and `expect(object.method)` unbinds a method.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', beforeEach: 'readonly', jest: 'readonly' },
    },
  },
]);
