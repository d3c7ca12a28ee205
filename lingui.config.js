const { formatter } = require('@lingui/format-po');

/** @type {import('@lingui/conf').LinguiConfig} */
module.exports = {
  locales: ['ar', 'en'],
  sourceLocale: 'en',
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}',
      include: ['<rootDir>/app', '<rootDir>/components', '<rootDir>/hooks', '<rootDir>/lib'],
    },
  ],
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
};
