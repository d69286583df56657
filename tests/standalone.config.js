const { projects, testTimeout } = require('../jest.config');

// Suites that `npm test` leaves out: one needs an S3 server, and the other builds the production bundles.
module.exports = {
    ...projects.find(({ displayName }) => displayName === 'unit'),
    displayName: 'standalone',
    rootDir: '..',
    testMatch: ['<rootDir>/tests/{objectStore,bundles}/*.test.ts'],
    testPathIgnorePatterns: [],
    testTimeout,
};
