import { StyleSheet } from 'react-native';
import { divided, sizes, text } from '../theme';

const bar = { ...divided, paddingHorizontal: sizes.gutter, paddingVertical: 4 };

export const styles = StyleSheet.create({
  filters: bar,
  siteBar: {
    ...bar,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  count: { ...text.meta, color: text.body.color },
  map: { flex: 1 },
});
