import { StyleSheet } from 'react-native';
import { sizes } from '../theme';

export const styles = StyleSheet.create({ content: { paddingVertical: sizes.gutter } });
