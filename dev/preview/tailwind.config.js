module.exports = require('@fanstead/mobile/tailwind.config');
