import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { MAX_ZOOM } from '../../utils/map/camera';
import { toGoogleCamera } from '../../utils/map/google';
import { cameraShape } from './shapes';

const MIN_ZOOM = 2;

/** Google's map, flat and north up, with none of its own buttons. It starts at `camera`. */
export default function GoogleTiles({ camera, ...mapView }) {
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      showsMyLocationButton={false}
      showsIndoors={false}
      style={StyleSheet.absoluteFill}
      {...mapView}
    />
  );
}

GoogleTiles.propTypes = { camera: cameraShape.isRequired };
