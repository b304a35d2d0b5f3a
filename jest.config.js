// Packages that ship only ES modules or untranspiled React Native code.
const TRANSFORMED = [
  '@exodus',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  'clipper2-ts',
  'expo',
  'fast-check',
  'flatbush',
  'flatqueue',
  'lucide-react-native',
  'marked',
  'mobx',
  'pure-rand',
  'react-native',
  'standard-navigation',
  'svg-pathdata',
];

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/cli', '<rootDir>/test'],
  moduleNameMapper: { '^expo-sqlite$': '<rootDir>/test/expoSqlite.ts' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const text = { '\\.(sql|md)$': '<rootDir>/test/textTransformer.js' };

/** Node needs none of the phone's rewriting, and runs the code much quicker without it. */
const PLAIN_TYPESCRIPT = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-modules-commonjs',
    '@babel/plugin-transform-dynamic-import',
  ],
};

const screens = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test/setupScreens.js'],
  transform: { ...text, '\\.mjs$': 'babel-jest' },
});

module.exports = {
  // A screen test's first render also compiles React Native when the cache is cold.
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: { ...shared.moduleNameMapper, '/logStorage$': '<rootDir>/test/logStorage.ts' },
      transform: { ...text, '\\.[cm]?[jt]sx?$': ['babel-jest', PLAIN_TYPESCRIPT] },
      // Reaching a global through Jest's sandbox is slow.
      sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number', 'Symbol', 'Infinity', 'Promise'],
    },
    screens('ios'),
    screens('android'),
  ],
};
