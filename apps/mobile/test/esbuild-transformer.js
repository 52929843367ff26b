const { transformSync } = require('esbuild');

/** A Jest transformer for code that needs none of Babel's React Native plugins, only CommonJS output. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      sourcemap: true,
    }),
};
