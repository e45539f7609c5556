import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const PHONE_FILES = ['mobile/**/*.js', 'dev/index.js', 'dev/app/**/*.js'];
const TEST_FILES = ['**/*.test.js'];

// Each layer of the phone app may import only the layers after it.
const PHONE_LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['api', 'sockets', 'hooks', 'components'],
  ['styles', 'utils'],
];

const TOOLING_IMPORTS = {
  regex: '^@fanlight/(dev|e2e|bench)|^(\\.\\./)+(dev|e2e|bench|test)/',
  message: 'Production code must not import dev, e2e, bench or test code.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...patterns] }] },
  };
}

function forbidWorkspaces(...names) {
  return {
    regex: `^(@fanlight/|(\\.\\./)+)(${names.join('|')})/`,
    message: 'The direction is mobile → contracts ← server.',
  };
}

function restrictPhoneLayer(directories, layerIndex) {
  const forbiddenDirectories = [...PHONE_LAYERS.slice(0, layerIndex).flat(), 'device'];
  return restrictImports(
    directories.map((directory) => `mobile/src/${directory}/**`),
    [
      forbidWorkspaces('server'),
      {
        regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
        message: 'Import lower layers only. Only entry points import device/.',
      },
    ],
  );
}

function restrictServerLayer(fileSuffix, forbiddenSuffixes) {
  return restrictImports(
    [`server/src/**/*${fileSuffix}.js`],
    [
      forbidWorkspaces('mobile'),
      {
        regex: `(${forbiddenSuffixes.join('|')})\\.js$`,
        message: 'The direction is routes → service → queries.',
      },
    ],
  );
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/output/']),
  js.configs.recommended,
  { files: PHONE_FILES, extends: [expoConfig] },
  {
    ignores: PHONE_FILES,
    languageOptions: { globals: globals.node },
    plugins: { import: expoConfig.find((config) => config.plugins?.import).plugins.import },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }], 'import/namespace': 'error' },
  },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**', 'mobile/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  restrictImports(['contracts/src/**'], [forbidWorkspaces('mobile', 'server')]),
  restrictImports(['mobile/index.js', 'mobile/src/device/**'], [forbidWorkspaces('server')]),
  PHONE_LAYERS.map(restrictPhoneLayer),
  restrictImports(['server/src/**'], [forbidWorkspaces('mobile')]),
  restrictServerLayer('Routes', ['Queries', '/query']),
  restrictServerLayer('Service', ['Routes', '/query']),
  restrictServerLayer('Queries', ['Routes', 'Service']),
]);
