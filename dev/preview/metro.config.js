const { createMetroConfig } = require('@deckroam/mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
