import { readdirSync } from 'node:fs';

import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const root = import.meta.dirname;
const src = './frontend/src';
const tests = ['**/*.test.*', '**/testing/**', 'e2e/**'];

const foldersIn = (path) =>
  readdirSync(`${root}/${path}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

const layers = [
  'app',
  'app-shell',
  'pages',
  'features',
  'entities',
  'logbook',
  'shared',
];

const importsRunDownwards = layers.slice(1).map((layer, index) => ({
  target: `${src}/${layer}`,
  from: layers.slice(0, index + 1).map((above) => `${src}/${above}`),
  message: `Imports run down the layers: ${layers.join(', ')}.`,
}));

const slicesStayApart = ['pages', 'features', 'entities'].flatMap((layer) =>
  foldersIn(`${src}/${layer}`).map((slice) => ({
    target: `${src}/${layer}/${slice}`,
    from: `${src}/${layer}`,
    except: [`./${slice}`],
    message: 'A slice never imports its sibling; let a page pass it as a slot.',
  }))
);

const modules = foldersIn('backend/src/modules');
const modulesMeetAtTheirIndex = modules.map((name) => ({
  target: `./backend/src/modules/${name}`,
  from: './backend/src/modules',
  except: [`./${name}`, ...modules.map((other) => `./${other}/index.ts`)],
  message: 'Backend modules meet through their index.ts.',
}));

const packagesStayApart = [
  { target: './domain', from: ['./frontend', './backend'] },
  { target: './backend', from: './frontend' },
  { target: './frontend', from: './backend' },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'test-results/']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: `${root}/frontend/tsconfig.json` },
      },
    },
    rules: {
      // The type checker and the test runners cover these, many times faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{domain,backend,frontend}/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: root,
          zones: [
            ...importsRunDownwards,
            ...slicesStayApart,
            ...modulesMeetAtTheirIndex,
            ...packagesStayApart,
          ],
        },
      ],
    },
  },
  {
    files: ['frontend/src/{app,app-shell,pages,features,entities}/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/logbook/*/*', '@/logbook/store', '@/logbook/instance'],
              message: 'The raw store is private; read through @/logbook.',
            },
            {
              group: ['@/pages/*/*', '@/features/*/*', '@/entities/*/*'],
              message: 'Import a slice through its index.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['frontend/src/**/*.tsx'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'message',
              'placeholder',
              'hint',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
        },
      ],
    },
  },
  {
    files: [...tests, '**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
