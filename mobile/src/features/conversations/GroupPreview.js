import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { colors, radii, spacing, tones } from '../../styles/tokens';
import { formatCount } from '../../utils/textFormat';

const MAX_AVATAR_COUNT = 4;

/** The first faces of a group, above its name and size. */
export function GroupPreview({ name, members }) {
  return (
    <View style={styles.preview}>
      <View style={styles.avatars}>
        {members.slice(0, MAX_AVATAR_COUNT).map((person) => (
          <View key={person.id} style={styles.avatarRing}>
            <PersonAvatar person={person} size={60} />
          </View>
        ))}
      </View>
      <AppText variant="title" align="center">
        {name}
      </AppText>
      <Caption color={tones.neutral.text}>{formatCount(members.length, 'member')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    gap: 2,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.authHeaderBackground,
  },
  avatars: { flexDirection: 'row', marginBottom: spacing.sm },
  avatarRing: { marginHorizontal: -6, padding: 3, borderRadius: radii.pill, backgroundColor: colors.surface },
});
