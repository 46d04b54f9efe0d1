const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo/android',
  testEnvironment: './test/support/environment.mjs',
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFilesAfterEnv: ['./test/support/setup.ts'],
  testTimeout: 90_000,
  // A second worker repeats the first one's transforms, so it does not shorten a cold run.
  maxWorkers: 1,
  // The app's query cache and WebSocket keep timers for as long as it runs.
  forceExit: true,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['dynamic-import-node'],
        caller: { name: 'metro', bundler: 'metro', platform: 'android' },
      },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('react-native|', 'react-native|intl-pluralrules|'),
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest cannot load the ES modules that lucide's "react-native" export condition selects.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};
