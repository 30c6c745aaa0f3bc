/** The import aliases of tsconfig.json, for the tools that do not read that file. */
module.exports = {
  '@': './src',
  '@domain': './domain',
  '@functions': './functions/src',
  '@dev': './dev',
  '@tests': './__tests__',
};
