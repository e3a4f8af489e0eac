const SIZE = { width: 390, height: 600 };

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const wrap = (lon) => ((((lon + 180) % 360) + 360) % 360) - 180;

/** The region that react-native-maps reports for a camera. It shares no code with the app's projection. */
function regionOf({ center, zoom }, { width, height }, platform) {
  const degreesPerPoint = 360 / (256 * 2 ** zoom);
  const middle = Math.log(Math.tan(Math.PI / 4 + toRadians(center.latitude) / 2));
  const latAt = (up) =>
    (Math.atan(Math.exp(middle + toRadians(up * degreesPerPoint))) * 360) / Math.PI - 90;
  const [north, south] = [latAt(height / 2), latAt(-height / 2)];
  const across = width * degreesPerPoint;
  const [west, east] = [wrap(center.longitude - across / 2), wrap(center.longitude + across / 2)];
  return {
    latitude: (north + south) / 2,
    latitudeDelta: north - south,
    ...(platform === 'android'
      ? { longitude: center.longitude, longitudeDelta: east - west }
      : { longitude: west + across / 2, longitudeDelta: across }),
  };
}

module.exports = { regionOf, SIZE };
