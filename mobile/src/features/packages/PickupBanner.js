import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { radii } from '../../styles/tokens';
import { formatCount } from '../../utils/textFormat';
import { MailRoomArtwork } from './PackageArtwork';

export function PickupBanner({ packageCount }) {
  return (
    <Panel>
      <View style={styles.artwork}>
        <MailRoomArtwork />
      </View>
      <View>
        <AppText variant="title">{formatCount(packageCount, 'package')} to collect</AppText>
        <Caption>Give your name and unit at the front desk.</Caption>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  artwork: { aspectRatio: 2.1, borderRadius: radii.control, overflow: 'hidden' },
});
