function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/nativeMocks.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    // These files are large, and already plain JavaScript.
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns,
      '/Renderer/implementations/',
      '/expo/virtual/streams',
    ],
    transform: {
      // Babel is many times slower, so it gets only React Native's Flow and the tests, whose mocks it hoists.
      '(?<!\\.test|nativeMocks)\\.tsx?$|/@react-navigation/.*\\.js$': [
        '<rootDir>/test/support/phone/esbuildTransformer.cjs',
        { platform },
      ],
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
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
