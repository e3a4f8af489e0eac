import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Icon from './Icon';
import { styleShape } from './shapes';
import Touchable from './Touchable';

export default function IconButton({ icon, label, size = 24, color, style, ...touchable }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchable}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
  style: styleShape,
};

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
