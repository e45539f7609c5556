import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useBuilding } from '../../hooks/useAppContext';
import { radii, spacing } from '../../styles/tokens';
import { formatCost } from '../../utils/moneyFormat';
import { ScenePicture } from '../scenes/ScenePicture';
import { formatSchedule } from './amenityLabels';

export function AmenityCard({ amenity }) {
  const navigation = useNavigation();
  const { currency } = useBuilding();
  return (
    <Panel onPress={() => navigation.navigate('Amenity', { id: amenity.id })} style={styles.card}>
      <ScenePicture scene={amenity.scene} imageUrl={amenity.thumbnailUrl} style={styles.picture} />
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {amenity.name}
          </AppText>
          <Caption>{formatSchedule(amenity)}</Caption>
        </View>
        {amenity.archived ? (
          <StatusPill label="Archived" />
        ) : (
          <StatusPill
            label={formatCost(amenity.feeCents, currency)}
            tone={amenity.feeCents === 0 ? 'success' : 'primary'}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  picture: { aspectRatio: 2.35, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
