import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { toCoordinate } from '../../utils/map/google';
import { positionShape } from './shapes';

const CENTRE = { x: 0.5, y: 0.5 };
const FIRST_DRAW_MS = 500;

/** Google keeps a picture of `children`, taken just after they first draw. A new look needs a new key. */
export default function GoogleMarker({ place, children, ...marker }) {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toCoordinate(place)}
      anchor={CENTRE}
      tracksViewChanges={!isDrawn}
      stopPropagation
      {...marker}
    >
      {children}
    </Marker>
  );
}

GoogleMarker.propTypes = { place: positionShape.isRequired, children: PropTypes.node };
