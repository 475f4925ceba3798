import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbidImports = (target, from) => ({ target, from });

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.data/', '**/test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { preserveSymlinks: false } },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports('./domain', ['./mobile', './server', './dev', './test']),
            forbidImports('./mobile', ['./server', './dev', './test']),
            forbidImports('./server', ['./mobile', './dev', './test']),
            forbidImports('./dev', ['./test']),
            forbidImports(['./mobile/screens', './mobile/components'], ['./mobile/api']),
            forbidImports('./server/services', [
              './server/routes',
              './server/sockets',
              './server/tasks',
            ]),
            forbidImports('./server/models', ['./server/services', './server/routes']),
            forbidImports(
              ['./server/routes', './server/sockets', './server/tasks'],
              ['./server/models'],
            ),
          ],
        },
      ],
    },
  },
  { files: ['*.js', 'server/**', 'dev/**', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // The viewer imports pdf.js by the URL that the server mounts it at.
  {
    files: ['server/pages/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^./pdfjs/'] }] },
  },
]);
