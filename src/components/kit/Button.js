import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';
import { colors, radii, text } from '../../theme';
import Icon from './Icon';
import { styleShape } from './shapes';
import Touchable from './Touchable';

const LOOKS = {
  filled: { fill: colors.brand, edge: colors.brand, ink: colors.onBrand },
  outlined: { fill: colors.surface, edge: colors.brand, ink: colors.brand },
  tinted: { fill: colors.brandTint, edge: colors.brand, ink: colors.brand },
  plain: { fill: colors.surface, edge: colors.surface, ink: colors.brand },
  disabled: { fill: colors.sunken, edge: colors.sunken, ink: colors.muted },
};

export default function Button({ label, icon, look = 'filled', disabled, style, ...touchable }) {
  const { fill, edge, ink } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, { backgroundColor: fill, borderColor: edge }, style]}
      {...touchable}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text style={[styles.label, { color: ink }]}>{label}</Text>
    </Touchable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  look: PropTypes.oneOf(Object.keys(LOOKS)),
  disabled: PropTypes.bool,
  style: styleShape,
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  label: { ...text.section, flexShrink: 1, textAlign: 'center' },
});
