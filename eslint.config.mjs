import { builtinModules } from 'node:module';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

/**
 * What each folder of src may import from the others, from the bottom layer up. A file or subfolder is named
 * where a layer needs only that part of another.
 */
const LAYERS = {
  geometry: [],
  notes: [],
  domain: ['geometry'],
  planner: ['geometry'],
  patterns: ['geometry', 'domain'],
  files: ['geometry', 'domain', 'patterns'],
  // Picking, printing and pinching need the largest backup, the page's margin and the type of a pinch.
  platform: ['domain', 'files/backup.ts', 'files/printedPage.ts', 'files/diagram/zoom.ts'],
  data: [
    ...['geometry', 'domain', 'patterns', 'platform'],
    // A layout is checked before it is stored, and a spoiled piece is placed again, but no search runs here.
    ...['planner/check', 'planner/types.ts', 'planner/cuts.ts', 'planner/shapes/layAmong.ts'],
    // Backups and the summary are read from the database a part at a time.
    ...['files/backup.ts', 'files/summary/source.ts'],
  ],
  stores: ['geometry', 'domain', 'planner', 'patterns', 'files', 'platform', 'data'],
  ui: ['geometry', 'domain', 'patterns', 'files/diagram', 'platform'],
  // Screens may name the types of `data`, but the DATA rule below stops them from calling it.
  screens: ['geometry', 'notes', 'domain', 'patterns', 'files', 'platform', 'data', 'stores', 'ui'],
  navigation: ['platform', 'ui', 'screens'],
};

// Every layer may import longWork.ts, which imports nothing from src.
const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, 'longWork.ts', ...allowed],
  message: `From src/${layer}, import only: ${[layer, ...allowed].join(', ')}.`,
}));

// A loft's pages and files leave through its outlet, which marks those of the sample.
zones.push({
  target: ['src/screens/**', 'src/stores/!(outlet.ts)', 'src/stores/*/**'],
  from: 'src/platform/{print,shareText}{,.web}.ts',
  message: 'Print and share through src/stores/outlet.ts.',
});

const NODE = { regex: `^(node:.*|${builtinModules.join('|')})$`, message: 'A phone has no Node modules.' };
const REACT = { regex: '^(@react|react|mobx-react|formik)', message: 'This layer knows no React.' };
const EXPO = { regex: '^(@?expo|mobx)', message: 'This layer is plain TypeScript.' };
const DATABASE = { regex: '^(drizzle-orm|expo-sqlite)', message: 'Only src/data touches the database.' };
const CLIPPER = { regex: '^clipper2-ts', message: 'Only src/geometry calls clipper2.' };
const DATA = { regex: '^(\\.\\./)+data(/|$)', allowTypeImports: true, message: 'Go through a store.' };
const RAW_TEXT = {
  regex: '^react-native(-gesture-handler)?$',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use the text and fields of src/ui, which carry the theme.',
};
const ALERT = { regex: '^react-native$', importNames: ['Alert'], message: 'It does nothing in a browser.' };

const ban = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [NODE, ALERT, CLIPPER, ...patterns] }] },
});

const named = (message, ...names) => names.map((name) => ({ name, message }));
const NOT_ON_HERMES = "Hermes, the phone's engine, lacks this.";
const NETWORK = named('The app makes no requests.', 'fetch', 'XMLHttpRequest', 'WebSocket');

export default defineConfig(
  globalIgnores(['dist', '.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      // These parse every package imported, and tsc or the tests find the same mistakes. Import cycles are
      // left to knip, which finds them in a twentieth of the time.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.{js,mjs}', '{scripts,test,bench}/**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
  {
    // Playwright's fixtures start with `{}` and call `use`; Jest's mock factories cannot import.
    files: TESTS,
    rules: {
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['index.ts', 'app.config.ts', '{src,cli}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // Formik and React Navigation type their bound functions as methods.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  // Their numeric loops index arrays whose bounds they have just set.
  {
    files: ['src/planner/**', 'src/patterns/shade/**', 'src/geometry/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },

  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'no-restricted-globals': [
        'error',
        ...NETWORK,
        ...named(NOT_ON_HERMES, 'WebAssembly', 'crypto', 'Buffer'),
        ...named(
          'Browser code belongs in a .web.ts twin.',
          'window',
          'document',
          'navigator',
          'localStorage',
        ),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_ON_HERMES },
        { object: 'Array', property: 'fromAsync', message: NOT_ON_HERMES },
        ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: NOT_ON_HERMES,
          }),
        ),
        { property: 'localeCompare', message: 'It is very slow on Hermes. Compare sort keys.' },
      ],
    },
  },
  ban('src/**', RAW_TEXT, DATABASE),
  ban('src/{domain,planner,patterns,files}/**', REACT, EXPO, DATABASE),
  {
    files: ['src/geometry/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [NODE, REACT, EXPO, DATABASE] }] },
  },
  ban('src/data/**', REACT),
  ban('src/platform/**', RAW_TEXT),
  ban('src/ui/**', RAW_TEXT, DATABASE),
  ban('src/ui/{Text,fields/TextField}.tsx', DATABASE),
  ban('src/screens/**', RAW_TEXT, DATABASE, DATA),

  { files: ['src/platform/**/*.web.{ts,tsx}'], rules: { 'no-restricted-globals': ['error', ...NETWORK] } },
  {
    files: ['src/**/*.{web,native,ios,android}.{ts,tsx}'],
    ignores: ['src/platform/**'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: 'Twins live in src/platform.' }],
    },
  },
);
