import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { styleShape } from '../kit/shapes';

/** A map's box. `children` is a function of its size, which is called once that is known. */
export default function MapFrame({ style, children, ...view }) {
  const [size, setSize] = useState(null);
  function measure({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // On the web, a screen out of sight has no size.
    if (width && height && (width !== size?.width || height !== size?.height))
      setSize({ width, height });
  }
  return (
    <View onLayout={measure} style={[styles.frame, style]} {...view}>
      {size && children(size)}
    </View>
  );
}

MapFrame.propTypes = { style: styleShape, children: PropTypes.func.isRequired };

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: colors.sea } });
