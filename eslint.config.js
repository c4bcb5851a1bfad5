const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const unshippedImports = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|bench)(/|$)|^@chalkline/dev',
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const serverImports = {
  group: ['@chalkline/server/*', '@/server/*'],
  message: 'Share code through domain/.',
};
const appImports = { group: ['@/*'], message: 'The server and domain/ must not import the app.' };
const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['.build', 'dist', '**/.expo', 'android', 'ios', '**/*.bundle.mjs']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
    // The type checker covers these rules, and they parse every imported package.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{app,components,constants,contexts,hooks,navigators,services,utils}/**'],
    rules: restrictImports(unshippedImports, serverImports),
  },
  { files: ['server/**'], rules: restrictImports(unshippedImports, appImports) },
  { files: ['domain/**'], rules: restrictImports(unshippedImports, appImports, serverImports) },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Vitest and Playwright require a fixture's first parameter to be an object pattern.
  { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
]);
