import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import { siteShape } from '../kit/shapes';
import SitePicture from '../site/SitePicture';

export default function MiniMap({ site }) {
  return <SitePicture siteId={site.id} style={styles.map} />;
}

MiniMap.propTypes = { site: siteShape.isRequired };

const styles = StyleSheet.create({ map: { height: 180, borderRadius: radii.card } });
