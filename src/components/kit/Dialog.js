import PropTypes from 'prop-types';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, radii, shadows, text } from '../../theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Overlay from './Overlay';

/** The first action is the default one. `details` are lines that the user can select and copy. */
export default function Dialog({ icon, title, message, details = [], actions, onClose }) {
  return (
    <Overlay label={title} onClose={onClose} style={styles.centre}>
      <View style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconDisc name={icon} size={56} />
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <Text selectable style={styles.message}>
            {message}
          </Text>
          {details.map((line, at) => (
            <Text key={at} selectable style={styles.detail}>
              {line}
            </Text>
          ))}
          <View style={styles.actions}>
            {actions.map((action, at) => (
              <Button key={action.label} look={at === 0 ? 'filled' : 'outlined'} {...action} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

Dialog.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  details: PropTypes.arrayOf(PropTypes.string),
  actions: PropTypes.arrayOf(
    PropTypes.shape({ label: PropTypes.string.isRequired, onPress: PropTypes.func.isRequired }),
  ).isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  card: {
    ...shadows.floating,
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    marginBottom: 48,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: 10, padding: 20 },
  title: { ...text.title, maxWidth: '100%', color: colors.heading, textAlign: 'center' },
  message: { ...text.body, maxWidth: '100%', textAlign: 'center' },
  detail: {
    ...text.meta,
    alignSelf: 'stretch',
    padding: 10,
    borderRadius: radii.small,
    color: colors.text,
    backgroundColor: colors.sunken,
  },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 8 },
});
