import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Icon } from '../../components/Icon';
import { PressArea } from '../../components/PressArea';
import { colors, radii, spacing, tones } from '../../styles/tokens';
import { PhotoPrintsArtwork } from './PhotoPrintsArtwork';
import { PhotoTiles } from './PhotoTiles';
import { useFormPhotos } from './useFormPhotos';
import { CameraDeniedNotice } from './usePhotoPicker';

const MAX_COLUMN_COUNT = 3;

function AddPhotoIcon({ isBusy }) {
  return isBusy ? (
    <ActivityIndicator aria-hidden color={colors.primary} />
  ) : (
    <Icon name="camera-plus-outline" color={colors.primary} />
  );
}

function FirstPhotoButton({ hint, isBusy, onPress }) {
  return (
    <PressArea
      aria-label="Add photo"
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.button, styles.firstPhotoButton]}
    >
      <PhotoPrintsArtwork />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={colors.primary}>
          Add photo
        </AppText>
        <Caption color={tones.neutral.text}>{hint}</Caption>
      </View>
      <AddPhotoIcon isBusy={isBusy} />
    </PressArea>
  );
}

function NextPhotoButton({ isBusy, onPress }) {
  return (
    <PressArea aria-label="Add photo" onPress={onPress} style={[styles.button, styles.nextPhotoButton]}>
      <AddPhotoIcon isBusy={isBusy} />
      <AppText variant="label" color={colors.primary} maxFontSizeMultiplier={1.3}>
        Add photo
      </AppText>
    </PressArea>
  );
}

/**
 * The form's `photos`, a list of up to `maxCount`. Upload it with `usePhotoUploader` on save.
 * `emptyHint` shows until there is a photo.
 */
export function PhotoField({
  form,
  label = 'Photos',
  emptyHint = 'From your camera or library',
  maxCount,
  hasCover,
}) {
  const { photos, error, isFull, isPicking, isDenied, openPicker, removePhoto } = useFormPhotos(form, {
    maxCount,
  });
  const isEmpty = photos.length === 0;

  return (
    <FieldFrame
      label={label}
      isOptional
      hint={!isEmpty && maxCount > 1 && `${photos.length} of ${maxCount} photos`}
      error={error}
    >
      {isEmpty ? (
        <FirstPhotoButton hint={emptyHint} isBusy={isPicking} onPress={openPicker} />
      ) : (
        <PhotoTiles
          photos={photos}
          columnCount={Math.min(maxCount, MAX_COLUMN_COUNT)}
          hasCover={hasCover}
          trailing={!isFull && <NextPhotoButton isBusy={isPicking} onPress={openPicker} />}
          onRemove={removePhoto}
        />
      )}
      {isDenied && <CameraDeniedNotice />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  firstPhotoButton: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  nextPhotoButton: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
