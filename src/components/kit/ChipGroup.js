import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Chip from './Chip';
import { optionsShape } from './shapes';

export default function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

ChipGroup.propTypes = {
  label: PropTypes.string.isRequired,
  options: optionsShape.isRequired,
  value: PropTypes.oneOfType([PropTypes.string, PropTypes.number]),
  onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
