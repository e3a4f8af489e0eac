import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { pictureOf } from '../../data/pictures';
import { colors, radii, sizes } from '../../theme';
import { styleShape } from '../kit/shapes';

/** A site's photo or locator map: a thumbnail, unless `style` gives another size. */
export default function SitePicture({ siteId, style = styles.thumbnail }) {
  return (
    <Image
      source={pictureOf(siteId)}
      recyclingKey={String(siteId)}
      contentFit="cover"
      accessibilityLabel=""
      testID={`site-picture-${siteId}`}
      style={[styles.picture, style]}
    />
  );
}

SitePicture.propTypes = { siteId: PropTypes.number.isRequired, style: styleShape };

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.sunken },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.button },
});
