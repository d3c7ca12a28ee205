const { formatter } = require('@lingui/format-po');
const { compileMessage } = require('@lingui/message-utils/compileMessage');

/** Compiles a catalog as Lingui's Metro transformer does. */
module.exports = {
  process(source) {
    const entries = Object.entries(formatter().parse(source, {})).map(([id, entry]) => [
      id,
      compileMessage(entry.translation || entry.message),
    ]);
    return { code: `exports.messages = ${JSON.stringify(Object.fromEntries(entries))};` };
  },
};
