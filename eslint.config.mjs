import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', '**/test/**'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench'];

/** Forbids shipped `files` to import from `directories`, from unshipped code, or from `packages`. */
const restrictImports = (files, directories, packages = []) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: packages,
        patterns: [
          {
            // `app/services` declares types only, which every layer may use.
            regex: `^(\\.\\.?/)+(${[...directories, ...UNSHIPPED_DIRECTORIES].join('|')})/(?!services$)`,
            message:
              'Imports point one way: screens, widgets, features, then shared and core.',
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'vendor',
      'build',
      'coverage',
      'test-results',
      'playwright-report',
      '.dev-data',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: {
      globals: {
        ...globals.node,
        ...globals.jest,
        ...globals.browser,
        NodeJS: 'readonly',
      },
    },
    // tsc does not check tests, so the linter reports their undefined names.
    rules: {
      'no-undef': 'error',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {files: ['**/*.{js,cjs,mjs}'], languageOptions: {globals: globals.node}},
  // Stand-ins implement asynchronous interfaces with synchronous code.
  {
    files: ['dev/**', 'bench/**'],
    rules: {'@typescript-eslint/require-await': 'off'},
  },
  {rules: {curly: 'error', eqeqeq: 'error'}},
  restrictImports(['index.js', 'App.tsx'], []),
  restrictImports(['server/**'], ['src/app', 'src/features']),
  restrictImports(['core/**'], ['server', 'src'], ['react', 'react-native']),
  restrictImports(['src/native/**'], ['screens', 'widgets']),
  restrictImports(['src/app/**'], ['native']),
  restrictImports(['src/screens/**'], ['native', 'app']),
  restrictImports(['src/widgets/**'], ['native', 'app', 'screens']),
  restrictImports(['src/features/**'], ['native', 'app', 'screens', 'widgets']),
  restrictImports(
    ['src/shared/**'],
    ['native', 'app', 'screens', 'widgets', 'features'],
  ),
);
