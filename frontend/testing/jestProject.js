const path = require('node:path');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const frontend = path.join(__dirname, '..');
const untranspiled = [
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  '@exodus',
  'encoding-sniffer',
  'kysely',
  'fastify-type-provider-zod',
].join('|');

/** The Jest project of one phone platform. */
module.exports = (platform, testMatch) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = [
    'babel-jest',
    {
      configFile: path.join(frontend, 'babel.config.js'),
      caller: { name: 'metro', bundler: 'jest', platform },
      plugins: ['dynamic-import-node'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: frontend,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(${untranspiled}|`)
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@testing/(.*)$': '<rootDir>/testing/$1',
      '\\.css$': '<rootDir>/testing/stylesheet.js',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  };
};
