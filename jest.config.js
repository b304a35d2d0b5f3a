module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,cli,test}/**/*.test.ts'],
      transform: { '\\.[cm]?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!(marked|mobx|@exodus|fast-check|pure-rand)/)'],
      moduleNameMapper: { '^expo-sqlite$': '<rootDir>/test/expoSqlite.ts' },
    },
  ],
};
