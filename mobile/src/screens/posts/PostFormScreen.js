import { MAX_POST_IMAGE_COUNT, postFormSchema } from '@fanlight/contracts/posts';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { announceSuccess } from '../../components/toasts';
import { Byline } from '../../features/people/Byline';
import { PhotoField } from '../../features/photos/PhotoField';
import { usePhotoUploader } from '../../features/photos/uploadPhotos';
import { useCreatePostMutation } from '../../features/posts/postApi';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useSaveForm } from '../../hooks/useSaveForm';

export function PostFormScreen({ navigation }) {
  const user = useCurrentUser();
  const uploadPhotos = usePhotoUploader();
  const [createPost] = useCreatePostMutation();
  const form = useSaveForm({
    schema: postFormSchema,
    defaultValues: { text: '', photos: [] },
    onSave: async ({ text, photos }) => createPost({ text, imageIds: await uploadPhotos(photos) }).unwrap(),
    onSaved() {
      announceSuccess('Shared with your neighbors');
      navigation.goBack();
    },
  });
  const author = { ...user, unitLabel: user.isUnitVisible ? user.unitLabel : null };

  return (
    <FormScreen title="New post" form={form} submitLabel="Post" offlineHint="Reconnect to post">
      <Byline person={author} detail="To everyone in the building" />
      <TextField
        form={form}
        name="text"
        label="Your post"
        placeholder="Say hello, ask a question or share a find"
        multiline
        autoFocus
      />
      <PhotoField form={form} maxCount={MAX_POST_IMAGE_COUNT} />
    </FormScreen>
  );
}
