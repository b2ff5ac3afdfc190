// Unlike babel-plugin-inline-import, a transformer invalidates jest's cache when the file changes.
module.exports = {
  process: (sourceText) => ({ code: `module.exports = ${JSON.stringify(sourceText)}` }),
}
