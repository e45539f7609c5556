import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PersonAvatar } from '../../components/PersonAvatar';
import { spacing } from '../../styles/tokens';
import { CameraDeniedNotice, usePhotoPicker } from '../photos/usePhotoPicker';

const AVATAR_SIZE = 104;

/** The form's `photos`, a list of at most one photo. Without one it shows the initials of `personName`. */
export function AvatarField({ form, personName }) {
  const {
    field: { value: photos, onChange },
  } = useController({ control: form.control, name: 'photos' });
  const { openPicker, isPicking, isDenied } = usePhotoPicker({ maxCount: 1, onPick: onChange });
  const [photo] = photos;

  return (
    <>
      <View style={styles.container}>
        <PersonAvatar person={{ name: personName, avatarUrl: photo?.uri }} size={AVATAR_SIZE} />
        <View style={styles.buttons}>
          <Button
            isCompact
            label={photo ? 'Change photo' : 'Add photo'}
            icon="camera-outline"
            variant="tinted"
            isBusy={isPicking}
            onPress={openPicker}
          />
          {photo && (
            <Button
              isCompact
              label="Remove"
              aria-label="Remove photo"
              variant="neutral"
              onPress={() => onChange([])}
            />
          )}
        </View>
      </View>
      {isDenied && <CameraDeniedNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
