const path = require('node:path');

/** The import aliases of tsconfig.json, for the tools that do not read that file. */
module.exports = {
  '@': path.join(__dirname, 'src'),
  '@domain': path.join(__dirname, 'domain'),
  '@functions': path.join(__dirname, 'functions/src'),
  '@dev': path.join(__dirname, 'dev'),
  '@tests': path.join(__dirname, '__tests__'),
};
