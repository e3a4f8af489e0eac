import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { landIn } from '../../data/land';
import { colors } from '../../theme';
import { pathOf } from '../../utils/map/outline';
import { cameraShape, sizeShape } from './shapes';

/** Coasts and borders, for the view and `margin` points around it. */
function Land({ camera, size, margin = 0 }) {
  const { coasts, borders } = landIn(camera, size, margin);
  const shore = pathOf(coasts, 'Z');
  return (
    <View aria-hidden testID="map-land" style={[styles.land, { left: -margin, top: -margin }]}>
      <Svg width={size.width + 2 * margin} height={size.height + 2 * margin}>
        {/* The fill goes on top, to hide the cut where land crosses the date line. */}
        <Path d={shore} fill="none" stroke={colors.coast} strokeWidth={2} strokeLinejoin="bevel" />
        <Path d={shore} fill={colors.land} />
        <Path d={pathOf(borders)} fill="none" stroke={colors.coast} strokeLinejoin="bevel" />
      </Svg>
    </View>
  );
}

Land.propTypes = {
  camera: cameraShape.isRequired,
  size: sizeShape.isRequired,
  margin: PropTypes.number,
};

export default memo(Land);

const styles = StyleSheet.create({ land: { position: 'absolute', pointerEvents: 'none' } });
