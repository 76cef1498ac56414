import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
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

const COLOR = 'Take colours from the theme.';
const NO_COLORS = [
  ...['Literal[value', 'TemplateElement[value.raw'].flatMap((text) => [
    `${text}=/#[\\da-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i]`,
    // Tailwind's own palette, as in `bg-white` and `text-red-500`.
    `${text}=/\\b(bg|text|border|shadow|ring|fill|stroke)(-[trblxy])?-(white|black|[a-z]{3,}-\\d{2,3})\\b/]`,
  ]),
  // A colour by its name. A bare `color` attribute names a role of the theme.
  'Property[key.name=/[cC]olor$/] > Literal.value[value=/^(white|black|red|green|blue|yellow|orange|gr[ae]y)$/]',
  'JSXAttribute[name.name=/Color$|^(tint|fill|stroke)$/] > Literal[value!=/^(none|transparent)$/]',
].map((selector) => ({ selector, message: COLOR }));

const TEXT = 'Take text from the catalogues.';
const NO_TEXT = [
  'JSXText[value=/[a-z]/]',
  'JSXAttribute[name.name=/[lL]abel$|^(title|message|hint|accessibilityHint|placeholder)$/] > Literal[value!=""]',
  'CallExpression[callee.name="showToast"] > :matches(Literal, TemplateLiteral)',
  'Property[key.name=/^(label|title|message|hint|placeholder)$/] > Literal.value[value=/[A-Z ]/]',
].map((selector) => ({ selector, message: TEXT }));

/** Anything in JSX whose type allows any string counts as text, unless it is listed here. */
const LITERAL_TEXT = {
  mode: 'jsx-only',
  message: TEXT,
  'should-validate-template': true,
  'jsx-attributes': {
    exclude: ['className', 'contentContainerClassName', 'style', 'key', 'name', 'testID'],
  },
  // One word in lower case is taken for a key. NO_TEXT catches those that would show.
  words: { exclude: [/^(\P{Letter}|\\n)+$/u, /^[a-z]\w*$/] },
};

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
  { files: [...TESTS, '**/*.config.{js,ts}', 'apps/mobile/public/*.js'], extends: [ts.configs.disableTypeChecked] },
  {
    files: ['apps/mobile/*.config.js', '**/testing/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'apps/mobile/src/config/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', LITERAL_TEXT],
      'no-restricted-syntax': ['error', ...NO_COLORS, ...NO_TEXT],
    },
  },
  {
    files: ['apps/mobile/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '(^|/)testing(/|$)', message: 'Stand-ins stay out of the bundles.' }] },
      ],
    },
  },

  mayImport('packages/protocol'),
  mayImport('packages/captions', 'protocol', 'protocol/(chinese|schemas|verbatim|writing)'),
  mayImport(
    'apps/server',
    'protocol',
    'protocol/(invitation-wording|note|schemas|terms|transcript|verbatim|writing)',
    'captions',
    'captions/testing',
  ),
  mayImport('apps/mobile', 'protocol', 'protocol/(chinese|fold|invitation-wording|note|terms|transcript)'),
  mayImport('apps/mobile/src/testing', 'protocol', 'protocol/(note|schemas|transcript)'),
);
