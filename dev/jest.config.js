const path = require('node:path');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@dev-plugins',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
];

// These need no Babel plugin. With an empty cache, esbuild halves the time until the first test starts.
const PLAIN_MODULE_DIRECTORIES = [
  '@react-navigation/[^/]+/lib',
  'react-native-(reanimated|svg|screens|gesture-handler|toast-message)/lib',
  '(react-native-gifted-charts|gifted-charts-core|immer|react-redux)/dist',
];

// Reading a global is slow in Jest's sandbox, so each module receives these as parameters.
const FREQUENT_GLOBALS = ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

function createProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  // As in Metro. Without an engine, Babel applies many more transforms.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  return {
    ...preset,
    rootDir: path.join(__dirname, '..'),
    roots: ['<rootDir>/mobile', '<rootDir>/dev/acceptance'],
    testMatch,
    testEnvironment: '<rootDir>/dev/acceptance/support/environment.mjs',
    sandboxInjectedGlobals: FREQUENT_GLOBALS,
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/acceptance/support/configureJest.ts'],
    transform: {
      [`/node_modules/(${PLAIN_MODULE_DIRECTORIES.join('|')})/.+\\.js$`]:
        '<rootDir>/dev/acceptance/support/esbuildTransformer.js',
      ...preset.transform,
      [SOURCE_FILE_PATTERN]: [transformer, { caller, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/mobile/$1',
      // Jest has no XMLHttpRequest, which the React Native build of axios uses.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  // With an empty cache each worker transforms the whole app, so further workers gain little.
  maxWorkers: 2,
  // With --expose-gc this collects each file's app. A worker with 1 GB of garbage misses Jest's exit timeout.
  logHeapUsage: true,
  testTimeout: 90_000,
  projects: [createProject('ios', ['**/*.test.{ts,tsx}']), createProject('android', ['**/acceptance/checks.test.tsx'])],
};
