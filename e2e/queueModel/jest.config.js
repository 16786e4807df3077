const { projects } = require('../../jest.config');

module.exports = {
  ...projects[0],
  displayName: 'queue model',
  rootDir: '../..',
  roots: ['<rootDir>/e2e/queueModel'],
  globalSetup: '<rootDir>/e2e/queueModel/startServer.ts',
  globalTeardown: '<rootDir>/e2e/queueModel/stopServer.ts',
  testTimeout: 300_000,
  // The files share one server and its database.
  maxWorkers: 1,
};
