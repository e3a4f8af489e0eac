const { device } = require('../__tests__/support/device');

exports.useLocales = () => device.languages.map((languageCode) => ({ languageCode }));
