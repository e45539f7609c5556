import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { artworkColors, colors, radii, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit } from '../people/peopleLabels';
import { formatRecipientNames } from './packageLabels';

/** A drawn box whose label gives the carrier and the addressees of `parcel`. */
export function ShippingLabel({ parcel }) {
  return (
    <View accessible style={styles.backdrop}>
      <View style={[styles.smallBox, styles.leftBox]} />
      <View style={styles.box}>
        <View style={styles.tape} />
        <View style={styles.label}>
          <AppText variant="captionStrong" color={colors.primary}>
            {joinDetails(parcel.carrier, parcel.storageLocation)}
          </AppText>
          <AppText variant="display">{formatUnit(parcel.unitLabel)}</AppText>
          {parcel.recipients.length > 0 && (
            <Caption numberOfLines={2}>{formatRecipientNames(parcel)}</Caption>
          )}
        </View>
      </View>
      <View style={[styles.smallBox, styles.rightBox]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingTop: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: artworkColors.cream,
    overflow: 'hidden',
  },
  box: {
    flex: 4,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: artworkColors.orange,
  },
  smallBox: { flex: 1 },
  leftBox: { height: 68, borderTopRightRadius: 6, backgroundColor: artworkColors.blue },
  rightBox: { height: 96, borderTopLeftRadius: 6, backgroundColor: artworkColors.amber },
  tape: { alignSelf: 'center', width: 30, height: 30, backgroundColor: artworkColors.backdrop },
  label: { padding: spacing.md, borderRadius: 6, backgroundColor: artworkColors.white },
});
