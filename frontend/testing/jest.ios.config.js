module.exports = require('./jestProject')('ios', [
  '<rootDir>/src/**/*.test.ts?(x)',
]);
