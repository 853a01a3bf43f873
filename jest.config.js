const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@gorhom',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx,js}'],
  // Reading a global is slow in Jest's sandbox, and Drizzle reads this one for every value.
  sandboxInjectedGlobals: ['Object'],
  testTimeout: 180_000,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
};
