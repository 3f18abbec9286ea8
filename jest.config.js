const preset = require('@react-native/jest-preset/jest-preset');

// In UTC, code that confuses the local date with the UTC date passes its tests.
process.env.TZ = 'Asia/Tokyo';

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@kingstinct',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

const unitProject = {
  ...commonOptions,
  displayName: 'unit',
  testMatch: ['**/*.test.ts'],
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: false, presets: ['module:@react-native/babel-preset'] },
    ],
  },
};

const createPlatformProject = (platform) => ({
  ...preset,
  ...commonOptions,
  displayName: platform,
  testMatch: ['**/*.test.tsx'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    // Metro loads src/; the CommonJS build makes worklets capture the whole react-native module.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  resolver: '<rootDir>/test/jest/resolver.js',
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  globalSetup: '<rootDir>/test/jest/compileStylesheet.js',
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js', '<rootDir>/test/jest/registerStylesheet.js'],
});

module.exports = {
  projects: [unitProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first render of a screen loads and transforms its modules.
  testTimeout: 60_000,
};
