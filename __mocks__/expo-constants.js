const { device } = require('../__tests__/support/device');
const { expo } = require('../app.json');

module.exports = {
  __esModule: true,
  default: {
    get expoConfig() {
      return { ...expo, extra: device.extra };
    },
  },
};
