import { StyleSheet } from 'react-native';
import { colors, sizes } from '../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { paddingBottom: 32 },
  picture: { width: '100%', aspectRatio: 5 / 3 },
  inset: { marginHorizontal: sizes.gutter },
});
