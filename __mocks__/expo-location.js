const { device } = require('../__tests__/support/device');

const permission = () => ({
  status: device.permission,
  canAskAgain: device.permission !== 'denied',
});

module.exports = {
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => device.isLocationOn,
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    if (device.permission === 'undetermined') {
      device.permissionPrompts += 1;
      device.permission = device.permissionAnswer;
    }
    return permission();
  },
  getCurrentPositionAsync: () =>
    new Promise((resolve) => device.position && resolve({ coords: device.position })),
  getLastKnownPositionAsync: async () => null,
};
