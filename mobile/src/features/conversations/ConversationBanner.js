import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { colors, radii, spacing, tones } from '../../styles/tokens';

const MAX_AVATAR_COUNT = 4;

/** The avatars of the first `people`, above the title of their conversation. */
export function ConversationBanner({ people, title, caption }) {
  return (
    <View style={styles.banner}>
      <View style={styles.avatars}>
        {people.slice(0, MAX_AVATAR_COUNT).map((person) => (
          <View key={person.id} style={styles.avatarRing}>
            <PersonAvatar person={person} size={60} />
          </View>
        ))}
      </View>
      <AppText variant="title" align="center">
        {title}
      </AppText>
      <Caption color={tones.neutral.text}>{caption}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: 2,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.authHeaderBackground,
  },
  avatars: { flexDirection: 'row', marginBottom: spacing.sm },
  avatarRing: { marginHorizontal: -6, padding: 3, borderRadius: radii.pill, backgroundColor: colors.surface },
});
