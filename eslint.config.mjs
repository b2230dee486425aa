import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/test-support/**'];

const DEV_CODE = ['@deckroam/dev', '@deckroam/dev-*', '@deckroam/e2e', '**/dev/**'];
const SERVER_CODE = ['@deckroam/functions', 'firebase-admin', 'node:*'];
const ADAPTERS = ['@/services/native/*', '@/services/firebase/*', 'firebase/*'];

/** The layers of `mobile/src`, outermost first. A layer imports only those after it. */
const MOBILE_LAYERS = [['app'], ['components'], ['hooks', 'store'], ['lib'], ['services']];

function restrictImports(files, group, paths = []) {
  const patterns = [{ group, message: 'See the import direction in docs/architecture.md.' }];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

function restrictMobileLayer(directories, layerIndex) {
  const outerLayers = MOBILE_LAYERS.slice(0, layerIndex).flat();
  const group = [...DEV_CODE, ...SERVER_CODE, ...outerLayers.map((name) => `@/${name}/*`)];
  if (!directories.includes('services')) group.push(...ADAPTERS);
  const paths = directories.includes('lib') ? ['react', 'react-native'] : [];
  const files = directories.map((name) => `mobile/src/${name}/**`);
  return restrictImports(files, group, paths);
}

const DESIGN_TOKEN_RULES = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Use a colour token from constants/theme.',
  },
  {
    selector: 'Property[key.name=/^(fontSize|border.*Radius)$/][value.type="Literal"]',
    message: 'Use a typography or radius token from constants/theme.',
  },
];

const ACCESSIBILITY_RULES = [
  {
    selector:
      'JSXOpeningElement[name.name=/^(Pressable|Touchable.+)$/]:not(:has(JSXAttribute[name.name=/^(role|accessibilityRole)$/]))',
    message: 'A control needs a role.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Pressable|Touchable.+|TextInput|Switch)$/]:not(:has(JSXAttribute[name.name=/^(aria-label|accessibilityLabel)$/]))',
    message: 'A control needs a label.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '.data', 'screenshots']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strict],
    rules: {
      // tsc resolves and checks these imports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  restrictImports(['domain/**'], ['@deckroam/*', 'node:*', 'firebase*', 'react*']),
  restrictImports(['player/{src,browser}/**'], [...DEV_CODE, ...SERVER_CODE, '@deckroam/mobile']),
  restrictImports(['functions/**'], [...DEV_CODE, '@deckroam/mobile']),
  ...MOBILE_LAYERS.map(restrictMobileLayer),
  {
    files: ['mobile/src/{app,components,hooks}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...DESIGN_TOKEN_RULES, ...ACCESSIBILITY_RULES] },
  },
]);
