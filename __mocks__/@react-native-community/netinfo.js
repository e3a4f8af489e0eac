const { device } = require('../../__tests__/support/device');

const NetInfo = {
  configure(configuration) {
    NetInfo.configuration = configuration;
  },
  addEventListener(listener) {
    const listeners = device.connectionListeners;
    listeners.add(listener);
    listener({ isConnected: device.isConnected });
    return () => listeners.delete(listener);
  },
};

module.exports = { __esModule: true, default: NetInfo };
