import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, shadows, text } from '../../theme';
import { optionsShape } from './shapes';
import Touchable from './Touchable';

/** A segmented control. In the header it switches the screen's content, and so its parts are tabs. */
export default function Segmented({ label, options, value, onChange, inHeader }) {
  return (
    <View
      role={inHeader ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, inHeader && styles.headerTrack]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const state = inHeader
          ? { role: 'tab', 'aria-selected': selected }
          : { role: 'radio', 'aria-checked': selected };
        return (
          <Touchable
            key={option.value}
            {...state}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, selected && styles.selectedFace]}>
              <Text
                style={[
                  styles.label,
                  inHeader && styles.headerLabel,
                  selected && styles.selectedLabel,
                ]}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

Segmented.propTypes = {
  label: PropTypes.string.isRequired,
  options: optionsShape.isRequired,
  value: PropTypes.oneOfType([PropTypes.string, PropTypes.number]).isRequired,
  onChange: PropTypes.func.isRequired,
  inHeader: PropTypes.bool,
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.sheet + 2,
    backgroundColor: colors.sunken,
  },
  headerTrack: { backgroundColor: colors.brandDark },
  segment: { flexGrow: 1, padding: 3, maxWidth: '100%' },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.sheet,
  },
  selectedFace: { backgroundColor: colors.surface, ...shadows.soft },
  label: { ...text.label, color: colors.text, textAlign: 'center' },
  headerLabel: { color: colors.onBrand },
  selectedLabel: { color: colors.brand },
});
