const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/support/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/noWarnings.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Its source, which is what Metro bundles for a phone.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|@?expo.*|standard-navigation|uuid|axios|unicode-segmenter)/)',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    // Large, and plain CommonJS already. Compiling is most of a cold run's time.
    '/node_modules/expo-router/build/(?!testing-library)',
    '/node_modules/react-native/Libraries/Renderer/implementations/',
    '/node_modules/axios/dist/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  testTimeout: 180_000,
};
