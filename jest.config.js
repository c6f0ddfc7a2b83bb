/** Packages that publish only ES modules or untranspiled JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  '@?firebase/',
  'd3-',
  'internmap',
  'thumbhash',
  'fractional-indexing',
];

const sharedConfig = {
  cacheDirectory: '<rootDir>/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    testPathIgnorePatterns,
    testEnvironment: 'node',
    transform: {
      '\\.m?js$': [
        'babel-jest',
        { plugins: ['@babel/transform-dynamic-import', '@babel/transform-modules-commonjs'] },
      ],
    },
  };
}

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.phone.test.js'],
    setupFilesAfterEnv: ['<rootDir>/client/src/testing/setUpNativeMocks.js'],
    transform: Object.fromEntries(
      ['\\.[jt]sx?$', '\\.mjs$'].map((pattern) => [
        pattern,
        [
          'babel-jest',
          {
            presets: ['expo/internal/babel-preset'],
            plugins: ['@babel/transform-dynamic-import'],
            caller: { name: 'metro', bundler: 'metro', platform },
          },
        ],
      ]),
    ),
  };
}

export default {
  projects: [
    createNodeProject('node', ['**/*.test.js'], ['/node_modules/', '\\.(phone|backend)\\.test']),
    {
      ...createNodeProject('backend', ['**/*.backend.test.js']),
      setupFilesAfterEnv: ['<rootDir>/functions/src/testing/setUpQueryChecks.js'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
