import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'dev/acceptance/**'];
const WORKSPACES = ['server', 'gateway', 'mobile', 'dev'];

/** Returns the import pattern that forbids every workspace except domain/ and `workspace` itself. */
function createWorkspacePattern(workspace) {
  const names = WORKSPACES.filter((name) => name !== workspace).join('|');
  return {
    regex: `^(@fanstead/|(\\.\\./)+)(${names})/`,
    message: `${workspace}/ may import no other workspace than domain/.`,
  };
}

function restrictImports(files, patterns, ignores = []) {
  return { files, ignores: [...TEST_FILES, ...ignores], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const SERVICE_ONLY_PATTERN = {
  group: [
    'axios',
    'socket.io-client',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-community/datetimepicker',
    'expo-clipboard',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-localization',
    'expo-secure-store',
  ],
  message: 'Only mobile/services/ may import the HTTP client, the socket and native modules.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/']),
  { files: ['mobile/**', 'dev/preview/**', 'dev/acceptance/**'], extends: [expoConfig] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 400],
      'no-nested-ternary': 'error',
      // tsc resolves every import, including the `@/` alias.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(
    ['domain/**'],
    [createWorkspacePattern('domain'), { regex: '^(?!zod$|\\.)', message: 'domain/ may import no package but zod.' }],
  ),
  restrictImports(['server/**'], [createWorkspacePattern('server')]),
  restrictImports(['gateway/**'], [createWorkspacePattern('gateway')]),
  restrictImports(['mobile/**'], [createWorkspacePattern('mobile')]),
  restrictImports(['mobile/**'], [createWorkspacePattern('mobile'), SERVICE_ONLY_PATTERN], ['mobile/services/**']),
  {
    files: ['domain/**', 'server/**'],
    ignores: [...TEST_FILES, 'server/time/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the time from a nowMs parameter or from the injected clock.',
        },
      ],
    },
  },
);
