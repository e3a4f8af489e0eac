import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import Icon from './Icon';

export default function IconDisc({ name, size = 36 }) {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} />
    </View>
  );
}

IconDisc.propTypes = { name: PropTypes.string.isRequired, size: PropTypes.number };

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.brandTint,
    backgroundColor: colors.brandWash,
  },
});
