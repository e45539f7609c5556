import { postFormSchema } from '@fanlight/contracts/posts';
import { useDiscardConfirmation } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { announceSuccess } from '../../components/toasts';
import { usePhotoUploader } from '../../features/photos/uploadPhotos';
import { useCreatePostMutation } from '../../features/posts/postApi';
import { PostEditor } from '../../features/posts/PostEditor';
import { PostTemplates } from '../../features/posts/PostTemplates';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

export function PostFormScreen() {
  const closeScreen = useCloseScreen();
  const uploadPhotos = usePhotoUploader();
  const [createPost] = useCreatePostMutation();
  const form = useSaveForm({
    schema: postFormSchema,
    defaultValues: { text: '', photos: [] },
    onSave: async ({ text, photos }) => createPost({ text, imageIds: await uploadPhotos(photos) }).unwrap(),
    onSaved() {
      announceSuccess('Shared with your neighbors');
      closeScreen();
    },
  });
  useDiscardConfirmation(form);

  return (
    <Screen
      title="New post"
      offlineHint="Reconnect to post"
      footer={<SubmitButton form={form} label="Post" />}
    >
      <ScrollContent>
        <PostEditor form={form} />
        <PostTemplates form={form} />
      </ScrollContent>
    </Screen>
  );
}
