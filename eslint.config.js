import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Lets a workspace import only the listed entries of the others, and only by their package names. */
function mayImport(folder, ...allowed) {
  const patterns = [
    {
      regex: `^@mvm/(?!(${allowed.join('|')})$)`,
      message: `${folder} may import only: ${allowed.join(', ') || 'no other workspace'}.`,
    },
    {
      regex: '^(\\.\\./)+((packages|apps|bench|e2e|scripts)/|(protocol|captions|server|mobile)/src/)',
      message: 'Reach another workspace by its package name.',
    },
  ];
  return { files: [`${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  ts.configs.strictTypeChecked,
  {
    languageOptions: { globals: globals.node, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: [...TESTS, '**/*.config.{js,ts}'], extends: [ts.configs.disableTypeChecked] },
  { files: ['apps/mobile/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  mayImport('packages/protocol'),
  mayImport('packages/captions', 'protocol', 'protocol/schemas'),
  mayImport('apps/server', 'protocol', 'protocol/(note|schemas|terms|transcript)', 'captions', 'captions/testing'),
  mayImport('apps/mobile', 'protocol', 'protocol/(note|terms|transcript)'),
);
