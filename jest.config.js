// Jest covers the code that runs without a screen, so it needs no React Native preset.
const babelOptions = {
  configFile: false,
  presets: [
    ['@babel/preset-env', {targets: {node: 'current'}}],
    '@babel/preset-typescript',
  ],
};

module.exports = {
  testEnvironment: 'node',
  roots: ['core', 'dev', 'server', 'src', 'test'],
  testMatch: ['**/*.test.ts'],
  transform: {'\\.tsx?$': ['babel-jest', babelOptions]},
  testTimeout: 120_000,
};
