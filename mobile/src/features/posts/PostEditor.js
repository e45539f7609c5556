import { MAX_POST_IMAGE_COUNT } from '@fanlight/contracts/posts';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { Caption, MAX_FONT_SCALE } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { colors, fonts, spacing, typography } from '../../styles/tokens';
import { Byline } from '../people/Byline';
import { PhotoTiles } from '../photos/PhotoTiles';
import { useFormPhotos } from '../photos/useFormPhotos';
import { CameraDeniedNotice } from '../photos/usePhotoPicker';
import { useCurrentUser } from '../session/sessionSlice';

const COLUMN_COUNTS_BY_PHOTO_COUNT = { 1: 1, 2: 2, 3: 3, 4: 2 };

function PostTextInput({ form }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'text' });
  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <TextInput
        ref={ref}
        multiline
        autoFocus
        scrollEnabled={false}
        aria-label="Your post"
        placeholder="What would you like to share?"
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.input}
      />
    </>
  );
}

function PostAttachments({ form }) {
  const { photos, isFull, isPicking, isDenied, openPicker, removePhoto } = useFormPhotos(form, {
    maxCount: MAX_POST_IMAGE_COUNT,
    dependentFields: ['text'],
  });
  const hasPhotos = photos.length > 0;
  return (
    <>
      {hasPhotos && (
        <PhotoTiles
          photos={photos}
          columnCount={COLUMN_COUNTS_BY_PHOTO_COUNT[photos.length]}
          onRemove={removePhoto}
        />
      )}
      {isDenied && <CameraDeniedNotice />}
      <View style={styles.toolbar}>
        <Button
          isCompact
          variant="tinted"
          icon="camera-plus-outline"
          label="Add photo"
          disabled={isFull}
          isBusy={isPicking}
          onPress={openPicker}
        />
        <Caption align="right" style={styles.photoCount}>
          {hasPhotos ? `${photos.length} of` : 'Up to'} {MAX_POST_IMAGE_COUNT} photos
        </Caption>
      </View>
    </>
  );
}

/** The form's `text` and `photos`, laid out as the card that the feed will show. */
export function PostEditor({ form }) {
  const user = useCurrentUser();
  const author = { ...user, unitLabel: user.isUnitVisible ? user.unitLabel : null };
  const photos = useWatch({ control: form.control, name: 'photos' });
  return (
    <Panel style={photos.length === 0 && styles.textOnlyEditor}>
      <Byline person={author} detail="To everyone in the building" />
      <PostTextInput form={form} />
      <PostAttachments form={form} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  textOnlyEditor: { flexGrow: 1 },
  input: {
    ...typography.title,
    fontFamily: fonts.regular,
    flexGrow: 1,
    minHeight: 80,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photoCount: { flex: 1 },
});
