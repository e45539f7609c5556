import { MAX_REQUEST_PHOTO_COUNT, requestDetailsSchema } from '@fanlight/contracts/requests';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { useDispatch } from 'react-redux';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { announceSuccess } from '../../components/toasts';
import { enqueueOutboxItem } from '../../features/outbox/outboxThunks';
import { PhotoField } from '../../features/photos/PhotoField';
import { PriorityField } from '../../features/requests/PriorityField';
import { RequestCategoryField } from '../../features/requests/RequestCategoryField';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { ResidentField } from '../../features/users/ResidentField';
import { useIsOffline } from '../../hooks/useAppContext';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const DEFAULT_VALUES = {
  residentId: null,
  category: null,
  description: '',
  photos: [],
  priority: 'normal',
  entryAllowed: false,
};

export function RequestFormScreen() {
  const replaceScreen = useReplaceScreen();
  const dispatch = useDispatch();
  const isStaff = hasStaffAccess(useCurrentUser());
  const isOffline = useIsOffline();
  const form = useSaveForm({
    schema: requestDetailsSchema,
    defaultValues: DEFAULT_VALUES,
    onSave: ({ photos, ...payload }) =>
      dispatch(enqueueOutboxItem({ type: 'request', payload, photoUris: photos.map((photo) => photo.uri) })),
    onSaved() {
      if (isOffline) {
        announceSuccess('Saved. It will send when you reconnect.');
      }
      replaceScreen('Tabs', { screen: 'Services', params: { screen: 'Requests' } });
    },
  });

  return (
    <FormScreen
      title="New request"
      form={form}
      submitLabel="Send request"
      offlineHint="Requests send when you reconnect"
    >
      {isStaff && <ResidentField form={form} isOptional hint="Leave empty to file it in your own name." />}
      <RequestCategoryField form={form} label="What needs fixing?" />
      <TextField
        multiline
        form={form}
        name="description"
        label="Description"
        placeholder="What is wrong, where is it, and since when?"
      />
      <PriorityField form={form} />
      <SwitchField
        form={form}
        name="entryAllowed"
        icon="door-open"
        label="Permission to enter"
        hint="Staff may go in if no one is home."
      />
      <PhotoField
        form={form}
        maxCount={MAX_REQUEST_PHOTO_COUNT}
        emptyHint={`Up to ${MAX_REQUEST_PHOTO_COUNT}. They help staff bring the right parts.`}
      />
    </FormScreen>
  );
}
