import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, typeColors } from '../../theme';
import { isOnScreen, toScreen } from '../../utils/map/camera';
import { pathOf } from '../../utils/map/outline';
import { siteShape } from '../kit/shapes';
import { cameraShape, sizeShape } from './shapes';

const DOT_SIZES = { few: 12, many: 7 };
const MANY_DOTS = 12;
// A line with round ends and next to no length is a dot.
const DOT = 'h0.1';

/** A dot for each of a site's components. All are one path, so 500 cost no more views than one. */
function ComponentDots({ site, camera, size }) {
  const points = site.locations
    .map((location) => toScreen(location, camera, size))
    .filter((point) => isOnScreen(point, size))
    .map(({ left, top }) => [[Math.round(left), Math.round(top)]]);
  const d = pathOf(uniqBy(points, String), DOT);
  const dotSize = site.locations.length < MANY_DOTS ? DOT_SIZES.few : DOT_SIZES.many;
  const dots = (stroke, strokeWidth) => ({ d, stroke, strokeWidth, strokeLinecap: 'round' });
  return (
    <View aria-hidden style={styles.dots}>
      <Svg width={size.width} height={size.height}>
        {site.inDanger && <Path {...dots(colors.danger, dotSize + 7)} />}
        <Path {...dots(colors.surface, dotSize + 3)} />
        <Path testID="component-dots" {...dots(typeColors[site.type].ink, dotSize)} />
      </Svg>
    </View>
  );
}

ComponentDots.propTypes = {
  site: siteShape.isRequired,
  camera: cameraShape.isRequired,
  size: sizeShape.isRequired,
};

export default memo(ComponentDots);

const styles = StyleSheet.create({ dots: { position: 'absolute', pointerEvents: 'none' } });
