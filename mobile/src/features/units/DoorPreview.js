import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/artwork/Logo';
import { artworkColors, radii, spacing } from '../../styles/tokens';

const DOOR_WIDTH = 112;

/** A door whose plate shows the `label` of `form` as it is typed. */
export function DoorPreview({ form }) {
  const label = useWatch({ control: form.control, name: 'label' });
  return (
    <View aria-hidden style={styles.backdrop}>
      <Logo width={DOOR_WIDTH} color={artworkColors.amber} />
      <View style={styles.door}>
        <View style={styles.plate}>
          <AppText variant="heading" align="center" numberOfLines={1} allowFontScaling={false}>
            {label}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: artworkColors.cream,
  },
  door: {
    width: DOOR_WIDTH,
    height: 80,
    padding: spacing.lg,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: artworkColors.orange,
  },
  plate: { height: 34, justifyContent: 'center', borderRadius: 6, backgroundColor: artworkColors.white },
});
