import { StyleSheet } from 'react-native';
import { sizes } from '../theme';

export const styles = StyleSheet.create({ row: { marginHorizontal: sizes.gutter } });
