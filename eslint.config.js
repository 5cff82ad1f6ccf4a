const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEVELOPMENT_CODE = {
  regex: '^(@|\\.{1,2})(/\\.\\.)*/(dev|test|bench)(/|$)',
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const ADAPTERS = {
  regex: 'Adapter$',
  message: 'Only an entry point imports adapters. Use useServices().',
};
const PACKAGE_INDEXES = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import the single module: the package index bundles the whole package.',
};
const IMPURE_MODULES = {
  regex: '^(react|expo|@expo|zustand|nanoid|@/(?!domain/|registry/|lib/))',
  message: 'The domain is pure: it imports no React, Expo, store or service.',
};
const APP_MODULES = {
  regex: '^@/(domain|store|services|screens|registry|providers)/',
  message: 'The UI kit must not depend on the domain.',
};
const ZOD_INDEX = {
  regex: '^zod$',
  message: 'Import zod/v3: the version 4 entry bundles and evaluates all of its locales at launch.',
};
const NATIVE_PRESSABLE = {
  name: 'react-native',
  importNames: ['Pressable'],
  message: 'Use components/ui/Pressable, which guards against double taps.',
};
const SHIPPED_CODE_BANS = [ZOD_INDEX, DEVELOPMENT_CODE, ADAPTERS, PACKAGE_INDEXES];

const HERMES_GAPS = [
  'MemberExpression[property.name=/^(toSorted|groupBy|randomUUID|formatToParts)$/]',
  'Property[key.name=/^(signDisplay|notation)$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this API on at least one platform.' }));
const CLOCK_READS = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'Read the time from the Clock service.' }));

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [NATIVE_PRESSABLE] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', 'dist-native/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // The peers are installed only by `npm run bench`.
  { files: ['bench/peers/*.js'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  restrictImports(['index.tsx'], [DEVELOPMENT_CODE]),
  restrictImports(['app/**/*.tsx', 'src/**/*.{ts,tsx}'], SHIPPED_CODE_BANS),
  restrictImports(['src/services/*Adapter.ts'], [DEVELOPMENT_CODE]),
  restrictImports(['src/{domain,registry,lib}/**/*.ts'], [...SHIPPED_CODE_BANS, IMPURE_MODULES]),
  restrictImports(['src/components/ui/*.{ts,tsx}'], [...SHIPPED_CODE_BANS, APP_MODULES]),
  {
    files: ['app/**/*.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/services/clock/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_GAPS, ...CLOCK_READS] },
  },
]);
