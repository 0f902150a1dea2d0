const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: ['**/*.test.{js,jsx}'],
    // The preset does not transform .jsx and .mjs files.
    transform: { '^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/setup.js'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
