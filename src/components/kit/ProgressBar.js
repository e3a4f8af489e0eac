import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

const HEIGHT = 6;

/** Decoration for a count that is written beside it. */
export default function ProgressBar({ count, total, inHeader }) {
  return (
    <View aria-hidden style={[styles.track, inHeader && styles.headerTrack]}>
      {count > 0 && (
        <View
          style={[
            styles.fill,
            inHeader && styles.headerFill,
            { width: `${(100 * count) / total}%` },
          ]}
        />
      )}
    </View>
  );
}

ProgressBar.propTypes = {
  count: PropTypes.number.isRequired,
  total: PropTypes.number.isRequired,
  inHeader: PropTypes.bool,
};

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radii.round, backgroundColor: colors.brandTint },
  headerTrack: { backgroundColor: colors.onBrandTrack },
  fill: {
    height: HEIGHT,
    minWidth: HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
  headerFill: { backgroundColor: colors.onBrand },
});
