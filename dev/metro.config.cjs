const { createMetroConfig } = require('../client/createMetroConfig.cjs');

module.exports = createMetroConfig(__dirname);
