// Lets Metro import .sql and .md files as strings. Each is a module of its own, so an edit is never
// hidden by the cache of the file that imports it.
const { getDefaultConfig } = require('expo/metro-config');

const expo = require(getDefaultConfig(`${__dirname}/..`).transformer.babelTransformerPath);

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(
      /\.(sql|md)$/.test(file.filename)
        ? { ...file, src: `export default ${JSON.stringify(file.src)};` }
        : file,
    ),
};
