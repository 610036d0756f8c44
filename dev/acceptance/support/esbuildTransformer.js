const { transformSync } = require('esbuild');

/** A Jest transformer for packages that ship plain ES modules with JSX. */
module.exports = {
  process: (source, sourcefile) => ({
    code: transformSync(source, { sourcefile, loader: 'jsx', jsx: 'automatic', format: 'cjs' }).code,
  }),
};
