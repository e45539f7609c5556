import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/IconCircle';
import { Photo } from '../../components/photos/Photo';
import { radii } from '../../styles/tokens';
import { PACKAGE_STATUS_PILLS } from './packageLabels';

export function PackageThumbnail({ parcel }) {
  return (
    <View style={styles.circle}>
      <IconCircle icon="package-variant-closed" tone={PACKAGE_STATUS_PILLS[parcel.status].tone} />
      {parcel.thumbnailUrl && <Photo url={parcel.thumbnailUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, overflow: 'hidden' },
});
