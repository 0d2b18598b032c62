// The server loads some of its own modules with import(), which Playwright
// cannot do for TypeScript in a CommonJS package. It can require them.
const loadTypeScript = require.extensions['.ts'];

require.extensions['.ts'] = (module, filename) => {
  const compile = module._compile;
  module._compile = (code, name) =>
    compile.call(
      module,
      code.replace(/\bawait import\((?=['"]\.)/g, 'await require('),
      name,
    );
  loadTypeScript(module, filename);
};
