import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['*/test/**', 'e2e/**'];

/** Refuses imports that would skip or reverse a layer. */
const mayNotImport = (files, group, message, ignores = []) => ({
  files,
  ignores,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ group, message, allowTypeImports: true }] },
    ],
  },
});

export default ts.config(
  {
    ignores: [
      '**/dist',
      '**/.wireit',
      '**/.expo',
      '**/generated',
      'api/data',
      'demo/data*',
      'data',
      '.dev-data',
      '.peer',
      'test-results',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: ['api/tsconfig.json', 'mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    // A write that nobody awaits would run after its transaction has ended.
    files: ['api/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['api/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@nestjs/swagger', message: 'Only the build has it: see scripts/openapi.' },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  mayNotImport(['core/src/**'], ['node:*', '@nestjs/*', 'react*', 'expo*'], 'core does no I/O.'),
  mayNotImport(
    ['api/src/**/*.controller.ts'],
    ['**/*.repository', '**/database/*'],
    'A controller calls a service.',
  ),
  ...[
    ['api/src/*/*.service.ts', '../*/**/*.repository'],
    ['api/src/*/*/*.service.ts', '../../*/**/*.repository'],
  ].map(([services, otherFeatures]) =>
    mayNotImport(
      [services],
      [otherFeatures, '**/*.controller'],
      "A service reaches another feature through that feature's services.",
    ),
  ),
  mayNotImport(
    ['api/src/**/*.repository.ts'],
    ['**/*.service', '**/*.controller'],
    'A repository only queries.',
  ),
  mayNotImport(
    ['api/src/{common,database}/**'],
    ['../**/*.service', '../**/*.repository', '../**/*.module'],
    'What features share knows nothing of them.',
  ),
  mayNotImport(
    ['mobile/app/**', 'mobile/components/**'],
    ['axios', '@/api/*'],
    'Screens reach the server through a hook.',
  ),
  mayNotImport(
    ['mobile/{api,store,lib}/**'],
    ['@/app/*', '@/components/*', '@/hooks/*'],
    'Lower layers know nothing of screens and hooks.',
  ),
  mayNotImport(
    ['mobile/hooks/**'],
    ['@/app/*', '@/components/*'],
    'Hooks know nothing of screens.',
  ),
);
