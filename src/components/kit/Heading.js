import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { sizes, text } from '../../theme';
import { styleShape } from './shapes';

/** A section's title, with room for one control beside it. */
export default function Heading({ title, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

Heading.propTypes = {
  title: PropTypes.string.isRequired,
  style: styleShape,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: sizes.touch,
    marginTop: 8,
  },
  title: { ...text.section, flexShrink: 1 },
});
