// Packages that ship only as ES modules, or as source for Metro, and so have to be transformed.
const SERVER_MODULES = [
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
  'p-limit',
  'yocto-queue',
];
const PHONE_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

const untransformedExcept = (packages) => [`/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`];

// file-type has no entry for `require` under the conditions that Jest resolves with.
const moduleNameMapper = { '^file-type$': '<rootDir>/node_modules/file-type/core.js' };

const server = {
  displayName: 'server',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{domain,backend,dev,test}/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  moduleNameMapper,
  transformIgnorePatterns: untransformedExcept(SERVER_MODULES),
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
};

// The app's logic needs no React Native, so it is tested once, in Node.
const appLogic = {
  ...server,
  displayName: 'app-logic',
  testMatch: ['<rootDir>/frontend/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/frontend/src/services/'],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/frontend/src/**/*.test.tsx', '<rootDir>/frontend/src/services/**/*.test.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper,
  transformIgnorePatterns: untransformedExcept([...SERVER_MODULES, ...PHONE_MODULES]),
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts', '<rootDir>/test/phone/jest-setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  // On two cores Jest would otherwise run every suite in one process, whose heap only grows.
  workerIdleMemoryLimit: '1GB',
  projects: [server, appLogic, phone('ios'), phone('android')],
};
