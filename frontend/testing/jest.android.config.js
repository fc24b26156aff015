// Logic without a platform in it runs once, in the iOS project.
module.exports = require('./jestProject')('android', [
  '<rootDir>/src/**/*.test.tsx',
  '<rootDir>/src/shared/**/*.test.ts',
]);
