import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';
import { colors, divided, text } from '../../theme';
import Icon from './Icon';
import { styleShape } from './shapes';
import Touchable from './Touchable';

/** A line to tap. `leading` is a view of its own or the name of an icon. */
export default function ListRow({
  leading,
  title,
  detail,
  value,
  trailingIcon = 'chevron-forward',
  style,
  children,
  ...touchable
}) {
  return (
    <Touchable style={[styles.row, style]} {...touchable}>
      {typeof leading === 'string' ? <Icon name={leading} size={22} /> : leading}
      <View style={styles.body}>
        <View style={styles.line}>
          <Text style={styles.title}>{title}</Text>
          {value ? <Text style={text.meta}>{value}</Text> : null}
        </View>
        {detail ? <Text style={text.meta}>{detail}</Text> : null}
        {children}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={colors.outline} />}
    </Touchable>
  );
}

ListRow.propTypes = {
  leading: PropTypes.node,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  value: PropTypes.string,
  trailingIcon: PropTypes.string,
  style: styleShape,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  row: {
    ...divided,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 3 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { ...text.label, flexShrink: 1, fontWeight: '500' },
});
