// Jest's side of importing .sql and .md files as strings.
module.exports = { process: (text) => ({ code: `module.exports = ${JSON.stringify(text)};` }) };
