import PropTypes from 'prop-types';
import { locationShape } from '../kit/shapes';

const number = PropTypes.number.isRequired;

export const cameraShape = PropTypes.shape({ x: number, y: number, zoom: number });

export const sizeShape = PropTypes.shape({ width: number, height: number });

export const positionShape = PropTypes.shape({ lat: number, lon: number });

export const markerShape = PropTypes.shape({
  key: PropTypes.string.isRequired,
  lat: number,
  lon: number,
  count: number,
  location: locationShape,
});
