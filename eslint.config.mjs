import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP_LAYERS = ['utils', 'db', 'services', 'components', 'store', 'screens'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench'];

/** The other layers of src/ that each layer may import. All of them may import domain/. */
const ALLOWED_LAYERS = {
  utils: [],
  db: ['utils'],
  services: ['utils'],
  components: ['utils'],
  store: ['utils', 'db', 'services'],
  screens: ['utils', 'store', 'components'],
};

const NODE_MODULES = { regex: '^node:', message: 'This code runs on the phone.' };
const REACT_MODULES = { regex: '^(@?react|recoil)', message: 'This code runs on the server.' };
const RECOIL_MODULE = { regex: '^recoil$', message: 'Use Recoil in src/store only.' };
const NATIVE_ADAPTERS = {
  regex: '^\\..*/native/',
  message: 'Only index.js imports src/services/native.',
};

function forbidDirectories(directories) {
  return {
    regex: `^(\\.\\./)+(${[...directories, ...UNSHIPPED_DIRECTORIES].join('|')})(/|$)`,
    message: 'See the import table in docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(layer) {
  const allowedLayers = [layer, ...ALLOWED_LAYERS[layer]];
  const forbiddenLayers = APP_LAYERS.filter(other => !allowedLayers.includes(other));
  return restrictImports(`src/${layer}/**`, [
    forbidDirectories(['server', ...forbiddenLayers]),
    NODE_MODULES,
    NATIVE_ADAPTERS,
    ...(layer === 'store' ? [] : [RECOIL_MODULE]),
  ]);
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, __DEV__: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,domain,server,dev,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports('domain/**', [
    forbidDirectories(['src', 'server', 'assets']),
    NODE_MODULES,
    REACT_MODULES,
  ]),
  restrictImports('server/**', [forbidDirectories(['src']), REACT_MODULES]),
  restrictImports('src/*.tsx', [forbidDirectories(['server']), NATIVE_ADAPTERS, RECOIL_MODULE]),
  APP_LAYERS.map(restrictLayerImports),
);
