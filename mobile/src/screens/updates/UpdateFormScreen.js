import { updateSchema } from '@fanlight/contracts/updates';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { announceSuccess } from '../../components/toasts';
import { PhotoField } from '../../features/photos/PhotoField';
import { buildFormPhotos, usePhotoUploader } from '../../features/photos/uploadPhotos';
import { useCreateUpdateMutation, useEditUpdateMutation } from '../../features/updates/updateApi';
import { UpdatePreview } from '../../features/updates/UpdatePreview';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

function buildDefaultValues({ title = '', body = '', urgent = false, imageId, thumbnailUrl } = {}) {
  return { title, body, urgent, photos: buildFormPhotos([imageId], [thumbnailUrl]) };
}

/** Edits `params.update`, or posts a new update. */
export function UpdateFormScreen({ route: { params = {} } }) {
  const replaceScreen = useReplaceScreen();
  const { update } = params;
  const uploadPhotos = usePhotoUploader();
  const [createUpdate] = useCreateUpdateMutation();
  const [editUpdate] = useEditUpdateMutation();
  const form = useSaveForm({
    schema: updateSchema,
    defaultValues: buildDefaultValues(update),
    async onSave({ photos, ...values }) {
      const [imageId = null] = await uploadPhotos(photos);
      const input = { ...values, imageId };
      return (update ? editUpdate({ id: update.id, ...input }) : createUpdate(input)).unwrap();
    },
    onSaved({ id }) {
      announceSuccess(update ? 'Update saved' : 'Update posted');
      replaceScreen('Update', { id });
    },
  });

  return (
    <FormScreen
      title={update ? 'Edit update' : 'New update'}
      form={form}
      submitLabel={update ? 'Save changes' : 'Post to everyone'}
    >
      <UpdatePreview form={form} storedUpdate={update} />
      <TextField form={form} name="title" label="Title" placeholder="What is happening?" nextField="body" />
      <TextField
        form={form}
        name="body"
        label="Message"
        placeholder="When, where, and what residents should do"
        multiline
      />
      <SwitchField
        form={form}
        name="urgent"
        label="Urgent"
        hint="Pins it to the top and alerts everyone, even people who muted updates"
        icon="alert-outline"
        tone="danger"
        isExpanded
      />
      <PhotoField form={form} label="Photo" maxCount={1} />
    </FormScreen>
  );
}
