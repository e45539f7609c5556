import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../styles/tokens';
import { ReaderArtwork } from './ReaderArtwork';

/** The top of both steps of an enrollment. */
export function ReaderIntro({ title, hint }) {
  return (
    <View style={styles.intro}>
      <ReaderArtwork size={140} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color={colors.secondaryText} align="center">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
