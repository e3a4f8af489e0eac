// Between our camera and react-native-maps' cameras and regions.
import { latOfY, lonOfX, xOfLon, yOfLat, zoomOfWorldSize } from './projection';

/** Google's map zooms out no further than this on some phones. */
export const GOOGLE_WIDEST_ZOOM = 3;

export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** Android reads `pitch` and `heading` without checking that they are there. */
export const toGoogleCamera = ({ x, y, zoom }) => ({
  center: { latitude: latOfY(y), longitude: lonOfX(x) },
  zoom,
  pitch: 0,
  heading: 0,
});

/**
 * Across the date line, Android reports a negative `longitudeDelta` and iOS a longitude over 180.
 * On both, `latitude` is halfway between the edges in degrees, which is not the middle of the view.
 */
export function cameraOfRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, size) {
  const degreesAcross = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    x: xOfLon(longitude),
    y: (yOfLat(latitude + latitudeDelta / 2) + yOfLat(latitude - latitudeDelta / 2)) / 2,
    zoom: zoomOfWorldSize((size.width * 360) / degreesAcross),
  };
}
