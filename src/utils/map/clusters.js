import Supercluster from 'supercluster';
import { boundsOf, MAX_ZOOM } from './camera';
import { latOfY, worldSize } from './projection';

// A touch target's width. It also bounds how many markers a screen can hold.
const RADIUS = 44;
// A zoom read back from Google's region comes out a hair under the one that was asked for.
const ZOOM_ROUNDING = 0.01;

const toFeature = (location) => ({
  type: 'Feature',
  properties: { location },
  geometry: { type: 'Point', coordinates: [location.lon, location.lat] },
});

function toMarker({ properties, geometry: { coordinates } }) {
  const { location, cluster_id: clusterId, point_count: count = 1 } = properties;
  const [lon, lat] = coordinates;
  return { key: location?.id ?? `${clusterId}/${count}`, lat, lon, count, location, clusterId };
}

/** Groups locations into markers: `{ key, lat, lon, count }`, with a `location` where it is just one. */
export function createClusters(locations) {
  const index = new Supercluster({ radius: RADIUS, extent: worldSize(0), maxZoom: MAX_ZOOM });
  index.load(locations.map(toFeature));
  return {
    /** North to south, which is also the order that a keyboard or a screen reader takes. */
    markersIn(camera, size, margin) {
      const { west, north, east, south } = boundsOf(camera, size, margin);
      const box = [(west - 0.5) * 360, latOfY(south), (east - 0.5) * 360, latOfY(north)];
      return index
        .getClusters(box, camera.zoom + ZOOM_ROUNDING)
        .map(toMarker)
        .sort((a, b) => b.lat - a.lat);
    },

    /** The zoom at which a marker comes apart. Null for one location, or several at one spot. */
    splitZoomOf({ location, clusterId }) {
      const zoom = location ? Infinity : index.getClusterExpansionZoom(clusterId);
      return zoom <= MAX_ZOOM ? zoom : null;
    },

    locationsOf: ({ location, clusterId }) =>
      location
        ? [location]
        : index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.location),
  };
}
