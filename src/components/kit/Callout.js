import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, text } from '../../theme';
import Icon from './Icon';
import { styleShape } from './shapes';

/** A remark that stands apart from the text around it. */
export default function Callout({ icon, color = colors.muted, message, style, children }) {
  return (
    <View style={[styles.box, style]}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.body}>
        <Text style={styles.message}>{message}</Text>
        {children}
      </View>
    </View>
  );
}

Callout.propTypes = {
  icon: PropTypes.string.isRequired,
  color: PropTypes.string,
  message: PropTypes.string.isRequired,
  style: styleShape,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: radii.button,
    backgroundColor: colors.sunken,
  },
  body: { flex: 1 },
  message: { ...text.meta, color: colors.text },
});
