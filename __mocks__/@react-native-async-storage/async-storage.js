const { createMemoryStorage } = require('../../__tests__/support/memoryStorage');

module.exports = { __esModule: true, default: createMemoryStorage() };
