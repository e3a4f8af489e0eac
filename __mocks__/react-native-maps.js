// Plays Google's map on a 390 × 600 view: it is ready at once, goes where it is sent, and reports
// regions the way each platform's source does. Tiles load only when a test fires `mapLoaded`.
const { useEffect, useEffectEvent, useImperativeHandle, useState } = require('react');
const { Platform, Pressable, View } = require('react-native');
const { regionOf, SIZE } = require('../__tests__/map/googleRegion');

/* eslint-disable react/prop-types */
function MapView({ ref, initialCamera, onMapReady, onRegionChangeComplete, children, ...props }) {
  const [camera, setCamera] = useState(initialCamera);
  const ready = useEffectEvent(() => onMapReady?.());
  const rest = useEffectEvent(() => onRegionChangeComplete?.(regionOf(camera, SIZE, Platform.OS)));
  useEffect(() => ready(), []);
  useEffect(() => {
    const timer = setTimeout(() => rest(), 0);
    return () => clearTimeout(timer);
  }, [camera]);
  useImperativeHandle(ref, () => ({ animateCamera: setCamera }), []);
  return (
    <View {...props} shownCamera={camera} onUserMove={setCamera}>
      {children}
    </View>
  );
}

const Marker = ({ title, accessibilityLabel, ...props }) => (
  <Pressable role="button" aria-label={title ?? accessibilityLabel} {...props} />
);

module.exports = { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
