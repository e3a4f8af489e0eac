import { StyleSheet } from 'react-native';
import { sizes, text } from '../theme';

export const styles = StyleSheet.create({
  content: { padding: sizes.gutter },
  paragraph: text.body,
  photos: { marginTop: 12 },
});
