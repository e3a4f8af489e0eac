import { StyleSheet } from 'react-native';
import { sizes, text } from '../theme';

export const styles = StyleSheet.create({
  waiting: { alignItems: 'center', gap: 16, padding: 56 },
  waitingText: { ...text.body, textAlign: 'center' },
  refreshing: { width: sizes.touch },
});
