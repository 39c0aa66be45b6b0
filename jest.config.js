const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' }

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      moduleNameMapper: sourceAlias,
    },
    {
      displayName: 'screens',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      moduleNameMapper: sourceAlias,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.js'],
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|standard-navigation|react-error-boundary))',
      ],
    },
    {
      displayName: 'browser',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      moduleNameMapper: sourceAlias,
      globalSetup: '<rootDir>/test/browser/startPreviewServer.js',
      globalTeardown: '<rootDir>/test/browser/stopPreviewServer.js',
    },
  ],
}
