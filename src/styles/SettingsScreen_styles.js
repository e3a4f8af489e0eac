import { StyleSheet } from 'react-native';
import { sizes, text } from '../theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: 32 },
  dataset: { ...text.meta, marginTop: 16, textAlign: 'center' },
});
