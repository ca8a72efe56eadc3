const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'd3-delaunay',
  'delaunator',
  'robust-predicates',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/native-mocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 30_000,
};
