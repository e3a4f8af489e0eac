import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { sizes, text } from '../../theme';
import Announced from './Announced';
import IconDisc from './IconDisc';

/** Says why there is nothing to show. Its children are the buttons that lead on. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <Announced message={title} style={styles.box}>
      <IconDisc name={icon} size={64} />
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {message ? <Text style={styles.message}>{message}</Text> : null}
      <View style={styles.actions}>{children}</View>
    </Announced>
  );
}

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.gutter * 1.5,
    paddingVertical: 40,
  },
  title: { ...text.section, maxWidth: '100%', marginTop: 6, textAlign: 'center' },
  message: { ...text.body, maxWidth: '100%', color: text.meta.color, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 300, gap: 10, marginTop: 10 },
});
