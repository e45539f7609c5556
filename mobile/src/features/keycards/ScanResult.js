import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { radii, spacing, tones } from '../../styles/tokens';
import { describeHolder, REFUSAL_TEXTS } from './keyCardLabels';

const GRANT = {
  tone: tones.success,
  icon: 'check-circle',
  title: 'Access granted',
  hint: 'This key card is genuine and active.',
};

function describeRefusal(reason) {
  const { label, advice } = REFUSAL_TEXTS[reason];
  return { tone: tones.danger, icon: 'close-circle', title: 'Access refused', hint: `${label}. ${advice}` };
}

/** `decision` is the result of `POST /keycards/verify`. */
export function ScanResult({ decision: { granted, reason, holder } }) {
  const { tone, icon, title, hint } = granted ? GRANT : describeRefusal(reason);
  return (
    <>
      <View accessible role="alert" style={[styles.banner, { backgroundColor: tone.fill }]}>
        <Icon name={icon} size={56} color={tone.text} />
        <AppText variant="display" color={tone.text} align="center">
          {title}
        </AppText>
        <AppText color={tone.text} align="center">
          {hint}
        </AppText>
      </View>
      {holder && (
        <ItemRow
          leading={<PersonAvatar person={holder} size={64} />}
          title={holder.name}
          subtitle={describeHolder(holder)}
          isExpanded
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radii.card },
});
