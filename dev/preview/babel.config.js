module.exports = require('@fanstead/mobile/babel.config');
