import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

/** Always decoration: the control around it carries the name. Its box is fixed, so nothing shifts when the font loads. */
export default function Icon({ name, size = 20, color = colors.brand }) {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
};

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
