const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
/** Packages that ship only ES modules or untranspiled source. */
const ESM_PACKAGES =
  'three|kysely|lucide|@gorhom|@shopify|@hookform|react-error-boundary|@exodus|jose|@peculiar|asn1js';

function createNodeProject(directory) {
  return {
    displayName: directory,
    roots: [`<rootDir>/tests/${directory}`],
    testMatch: ['**/*.test.ts'],
    transform: { '\\.(m?js|tsx?)$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
    moduleNameMapper,
  };
}

function createPhoneProject(platform) {
  const babel = [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{screens,adapters}/**/*.test.{ts,tsx}'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/screens/setup.js'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro takes this source; in the CommonJS build that Jest would take, Babel finds no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [
    createNodeProject('lib'),
    createNodeProject('server'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
  // The first screen test of a run compiles the whole app.
  testTimeout: 240_000,
};
