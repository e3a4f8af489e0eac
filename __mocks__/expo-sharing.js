const { device } = require('../__tests__/support/device');

exports.shareAsync = jest.fn(async (uri) => {
  device.sharedFiles.push({ uri, text: device.files.get(uri) });
});
