const { device } = require('../__tests__/support/device');

exports.openBrowserAsync = async (url) => {
  if (!device.hasBrowser) throw new Error('No matching browser activity found');
  device.openedUrls.push(url);
  await device.browserClosed;
  return { type: 'opened' };
};
