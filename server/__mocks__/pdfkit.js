/* global __filename */
// The real PDFKit, loaded by Node itself: it requires ES modules, which Jest's loader cannot do.
const { createRequire } = process.getBuiltinModule('node:module');

module.exports = createRequire(__filename)('pdfkit');
