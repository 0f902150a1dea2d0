const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;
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

const TEST_PATTERNS = {
  ios: ['**/*.test.{js,jsx}'],
  // Only what renders or wraps a native library depends on the platform.
  android: ['**/*.test.jsx', '**/native/**/*.test.js'],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: TEST_PATTERNS[platform],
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
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // The first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
