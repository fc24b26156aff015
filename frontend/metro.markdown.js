// Lets Metro bundle each help article as a module that exports its text.
const expo = require('@expo/metro-config/babel-transformer');

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(
      file.filename.endsWith('.md')
        ? { ...file, src: `module.exports = ${JSON.stringify(file.src)};` }
        : file
    ),
};
