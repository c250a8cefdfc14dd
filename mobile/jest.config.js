const ES_MODULE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@material',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'color',
  'expo',
  'nanoid',
  'nativewind',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed of a machine that has two.
  maxWorkers: '100%',
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file loads the router and the design system.
  testTimeout: 60_000,
};
