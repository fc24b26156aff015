const nodeProject = (name) => ({
  displayName: name,
  rootDir: name,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  // These ship as ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(@exodus|encoding-sniffer|kysely|fastify-type-provider-zod)/)',
  ],
});

export default {
  testTimeout: 60_000,
  projects: [
    nodeProject('domain'),
    nodeProject('backend'),
    '<rootDir>/frontend/testing/jest.ios.config.js',
    '<rootDir>/frontend/testing/jest.android.config.js',
  ],
};
