const path = require('node:path');
const appConfig = require('../../lingui.config');

module.exports = { ...appConfig, rootDir: path.resolve(__dirname, '../..') };
