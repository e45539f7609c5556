import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/photos/Photo';
import { PressArea } from '../../components/PressArea';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { CameraDeniedNotice, usePhotoPicker } from './usePhotoPicker';

const TILE_SIZE = 88;

/** A list of up to `maxCount` photos in a form. Upload its value with `usePhotoUploader` on save. */
export function PhotoField({ form, name = 'photos', label = 'Photos', maxCount }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const photos = field.value;
  const { openPicker, isPicking, isDenied } = usePhotoPicker({
    maxCount: maxCount - photos.length,
    onPick: (newPhotos) => field.onChange([...photos, ...newPhotos]),
  });

  return (
    <FieldFrame
      label={label}
      isOptional
      hint={maxCount > 1 && `Up to ${maxCount} photos`}
      error={fieldState.error}
    >
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <View key={photo.uri} style={styles.tile}>
            <Photo url={photo.uri} label={`Photo ${index + 1}`} style={StyleSheet.absoluteFill} />
            <PressArea
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => field.onChange(photos.filter(({ uri }) => uri !== photo.uri))}
              style={styles.removeButton}
            >
              <View style={styles.removeCircle}>
                <Icon name="close" size={16} color={colors.inverseText} />
              </View>
            </PressArea>
          </View>
        ))}
        {photos.length < maxCount && (
          <PressArea aria-label="Add photo" onPress={openPicker} style={[styles.tile, styles.addTile]}>
            {isPicking ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon name="camera-plus-outline" color={colors.primary} />
            )}
            <AppText variant="label" color={colors.primary} maxFontSizeMultiplier={1.3}>
              Add photo
            </AppText>
          </PressArea>
        )}
      </View>
      {isDenied && <CameraDeniedNotice />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
  },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeCircle: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.darkSurface },
});
