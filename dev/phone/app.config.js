const { createAppConfig } = require('@deckroam/mobile/create-app-config');

module.exports = createAppConfig('../../mobile');
