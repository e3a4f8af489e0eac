import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, text } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pill that is one of a choice (radio) or a switch of its own (checkbox). */
export default function Chip({ label, selected, role = 'radio', onPress }) {
  const ink = selected ? colors.onBrand : colors.brand;
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, selected && styles.selected]}>
        {role === 'checkbox' && (
          <Icon name={selected ? 'checkbox' : 'square-outline'} size={14} color={ink} />
        )}
        <Text style={[styles.label, { color: ink }]}>{label}</Text>
      </View>
    </Touchable>
  );
}

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  selected: PropTypes.bool.isRequired,
  role: PropTypes.oneOf(['radio', 'checkbox']),
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.brand },
  label: { ...text.link, flexShrink: 1 },
});
