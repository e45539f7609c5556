import { profileDetailsSchema } from '@fanlight/contracts/profiles';
import { useDispatch } from 'react-redux';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { announceSuccess } from '../../components/toasts';
import { useSaveProfileDetailsMutation } from '../../features/accounts/accountApi';
import { AvatarField } from '../../features/accounts/AvatarField';
import { buildFormPhotos, usePhotoUploader } from '../../features/photos/uploadPhotos';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { updateCurrentUser } from '../../features/session/sessionThunks';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

export function EditProfileScreen() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const uploadPhotos = usePhotoUploader();
  const [saveProfileDetails] = useSaveProfileDetailsMutation();
  const closeScreen = useCloseScreen();
  const form = useSaveForm({
    schema: profileDetailsSchema,
    defaultValues: {
      name: user.name,
      phone: user.phone ?? '',
      isUnitVisible: user.isUnitVisible,
      photos: buildFormPhotos([user.avatarId], [user.avatarUrl]),
    },
    async onSave({ photos, ...details }) {
      const [avatarId = null] = await uploadPhotos(photos);
      await dispatch(updateCurrentUser(await saveProfileDetails({ ...details, avatarId }).unwrap()));
    },
    onSaved() {
      announceSuccess('Profile saved');
      closeScreen();
    },
  });

  return (
    <FormScreen title="Edit profile" form={form} submitLabel="Save changes">
      <AvatarField form={form} personName={user.name} />
      <TextField
        form={form}
        name="name"
        label="Full name"
        hint="Everyone in the building sees your name and photo."
        autoComplete="name"
        autoCapitalize="words"
        nextField="phone"
      />
      <TextField
        form={form}
        name="phone"
        label="Phone"
        isOptional
        hint="Only staff see your phone number and email."
        inputMode="tel"
        autoComplete="tel"
      />
      {user.unitId && (
        <>
          <SwitchField
            form={form}
            name="isUnitVisible"
            icon="door"
            label="Show my unit"
            hint={`Neighbors see ${user.unitLabel} by your name`}
          />
          <Notice tone="neutral" message="Moving within the building? A manager can change your unit." />
        </>
      )}
    </FormScreen>
  );
}
