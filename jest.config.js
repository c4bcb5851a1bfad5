function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/nativeMocks.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/phone/startServer.js',
  globalTeardown: '<rootDir>/test/support/phone/stopServer.js',
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map(createProject),
};
