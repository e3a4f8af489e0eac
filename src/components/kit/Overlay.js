import PropTypes from 'prop-types';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { styleShape } from './shapes';

/** What dialogs and sheets share: a dimmed screen that Android's Back, Escape or a tap outside closes. */
export default function Overlay({ label, onClose, style, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: top + 24 }, style]}
      >
        {/* Not a Pressable, which would take the keyboard's focus from the default button. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

Overlay.propTypes = {
  label: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  style: styleShape,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });
