const { transformSync } = require('esbuild');

exports.process = (source, sourcefile, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile,
    loader: sourcefile.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    jsx: 'automatic',
    sourcemap: true,
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
  });
