const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['mobile'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  setupFilesAfterEnv: ['./mobile/support/mockNativeModules.js'],
});

export default {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
