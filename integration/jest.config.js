const { projects, testTimeout } = require('../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'android'),
  displayName: 'integration',
  rootDir: '..',
  testMatch: ['<rootDir>/integration/*.test.js'],
  testTimeout,
};
