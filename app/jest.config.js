const { dirname, join } = require('node:path');

const library = (name, file) => join(dirname(require.resolve(name)), file);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.js'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': library('lucide-react-native', 'icons/$1.js'),
    // Node's own transports stand in for the phone's, so that the app talks to a real server.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws', { paths: [join(__dirname, '..')] }),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 120_000,
};
