import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { artworkColors, radii, spacing } from '../../styles/tokens';
import { UpdatePanel } from './UpdatePanel';

function buildPreviewUpdate({ title, body, urgent, photos }, storedUpdate) {
  // An edit leaves an urgent update unpinned once a manager has unpinned it.
  const wasUnpinned = storedUpdate?.urgent && !storedUpdate.isPinned;
  return {
    title: title.trim() || 'Your title',
    body: body.trim() || 'The first two lines of your message appear here, so lead with what matters.',
    urgent,
    isPinned: urgent && !wasUnpinned,
    isRead: false,
    thumbnailUrl: photos[0]?.uri,
    createdAt: storedUpdate?.createdAt ?? new Date(),
  };
}

/** Shows the values of `form` as a card of the residents' list. `storedUpdate` is the update being edited, if any. */
export function UpdatePreview({ form, storedUpdate }) {
  const values = useWatch({ control: form.control });
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.caption}>
        <Icon name="eye-outline" size={18} />
        <AppText variant="captionStrong">How residents will see it</AppText>
      </View>
      <UpdatePanel update={buildPreviewUpdate(values, storedUpdate)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height fits two lines of message, so the fields below stay put while it is typed.
  backdrop: {
    minHeight: 182,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: artworkColors.cream,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
});
