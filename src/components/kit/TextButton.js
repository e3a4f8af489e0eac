import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';
import { text } from '../../theme';
import Icon from './Icon';
import { styleShape } from './shapes';
import Touchable from './Touchable';

export default function TextButton({ label, icon, style, labelStyle, ...touchable }) {
  return (
    <Touchable style={[styles.button, style]} {...touchable}>
      {icon && <Icon name={icon} size={15} />}
      <Text style={[styles.label, labelStyle]}>{label}</Text>
    </Touchable>
  );
}

TextButton.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  style: styleShape,
  labelStyle: styleShape,
};

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
  label: { ...text.link, flexShrink: 1 },
});
