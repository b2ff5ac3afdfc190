const { presets } = require('./babel.config')({ cache: () => {} })

const TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/New_York']

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'nativewind',
  '@formatjs',
]

function createTransform(babelPresets) {
  return {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: babelPresets,
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
    '\\.sql$': '<rootDir>/test/jest/text-transformer.js',
  }
}

const commonProject = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/jest/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFiles: ['<rootDir>/test/jest/remove-non-hermes-apis.js'],
}

function createLogicProject(displayName, fileSuffix, timeZone) {
  return {
    ...commonProject,
    displayName,
    testMatch: [`**/*${fileSuffix}`],
    testEnvironment: '<rootDir>/test/jest/time-zone-environment.js',
    testEnvironmentOptions: { timeZone },
    transform: {
      ...createTransform(['babel-preset-expo']),
      '\\.(png|wav|ttf)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
  }
}

const screensProject = {
  ...commonProject,
  displayName: 'screens',
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/jest/skia-environment.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: createTransform(presets),
  setupFiles: [
    ...commonProject.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/set-up-screens.ts'],
}

module.exports = {
  randomize: true,
  // The first screen test of a run with an empty cache transforms all of React Native.
  testTimeout: 120_000,
  projects: [
    createLogicProject('logic', '.test.ts', 'UTC'),
    ...TIME_ZONES.map((timeZone) => createLogicProject(timeZone, '.zones.test.ts', timeZone)),
    screensProject,
  ],
}
