const { projects, testTimeout } = require('../../jest.config')

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'browser'),
  testTimeout,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/screenshots/*.screenshots.ts'],
}
