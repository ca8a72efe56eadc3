import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const SERVER = ['@crowd/server', '@crowd/server/*', '**/server/src/**'];
const MOBILE = ['@crowd/mobile', '@crowd/mobile/*', '**/mobile/src/**'];
const MISSING_ON_HERMES = 'Hermes lacks it, and tests on Node would not notice.';

export default defineConfig(
  globalIgnores([
    '**/{build,dist,.expo,.data,test-results}/',
    'apps/mobile/{android,ios,public}/',
    '**/expo-env.d.ts',
  ]),
  { files: ['apps/mobile/**'], extends: [expo] },
  { ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**'],
    // The type checker resolves imports, platform twins included.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['packages/**'],
    rules: forbidImports('Packages never use apps.', ...SERVER, ...MOBILE),
  },
  { files: ['apps/server/**'], rules: forbidImports('The apps never use each other.', ...MOBILE) },
  { files: ['apps/mobile/**'], rules: forbidImports('The apps never use each other.', ...SERVER) },
  {
    files: ['apps/mobile/src/**', 'packages/{core,counter}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_ON_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES },
      ],
    },
  },
);
