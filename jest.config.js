// A zone far from UTC and from every zone in the tests exposes any use of Date's local time.
process.env.TZ = 'Pacific/Chatham';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
];

function createProject(displayName, platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName,
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller, presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFiles: ['<rootDir>/test/support/removeNonHermesApis.ts'],
  };
}

function createScreenProject(platform) {
  const project = createProject(platform, platform);
  return {
    ...project,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.tsx', '<rootDir>/services/platform/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...project.moduleNameMapper,
      // Swipeable's worklets are compiled correctly only from the TypeScript source.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
    setupFiles: [...project.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...createProject('logic', 'ios'), testMatch: ['<rootDir>/**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
