const inNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }],
  },
  // These two ship only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(.*/)?(content-disposition|cookie)/)',
  ],
};

const serverOn = engine => ({
  ...inNode,
  displayName: engine,
  roots: ['<rootDir>/server'],
  globals: { TEST_ENGINE: engine },
  testPathIgnorePatterns: [
    engine === 'postgres' ? '\\.sqlite\\.test' : '\\.postgres\\.test',
  ],
});

const appOn = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/e2e/phone'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/native-edge.ts'],
  // React Native's libraries are published uncompiled.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@react-navigation|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'node',
      roots: ['<rootDir>/core', '<rootDir>/src', '<rootDir>/e2e'],
      testMatch: ['**/*.test.ts'],
    },
    serverOn('sqlite'),
    ...(process.env.TEST_DATABASE_URL ? [serverOn('postgres')] : []),
    appOn('ios'),
    appOn('android'),
  ],
};
