import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { colors, radii, spacing } from '../../styles/tokens';
import { VendorArtwork } from './VendorArtwork';

export function VendorCard({ vendor }) {
  const navigation = useNavigation();
  return (
    <Panel style={styles.card} onPress={() => navigation.navigate('Vendor', { id: vendor.id })}>
      <View style={styles.row}>
        <View style={styles.artwork}>
          <VendorArtwork category={vendor.category} />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {vendor.name}
          </AppText>
          <Caption numberOfLines={2}>{vendor.description || vendor.category}</Caption>
        </View>
        {vendor.active ? <Icon name="chevron-right" color={colors.icon} /> : <StatusPill label="Hidden" />}
      </View>
      {vendor.dealText !== '' && (
        <View style={styles.deal}>
          <Icon name="tag-outline" size={18} color={colors.primary} />
          <AppText variant="control" color={colors.primary} numberOfLines={2} style={styles.text}>
            {vendor.dealText}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  artwork: { width: 76, height: 76, borderRadius: radii.control, overflow: 'hidden' },
  text: { flex: 1 },
  deal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
});
