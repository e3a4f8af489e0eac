import PropTypes from 'prop-types';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { styleShape } from './shapes';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Touchable({ role = 'button', style, ...pressable }) {
  return (
    <Pressable
      // iOS has no tab role, and would announce none.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

Touchable.propTypes = { role: PropTypes.string, style: styleShape };

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.6 },
});
