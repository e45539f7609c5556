import { useController } from 'react-hook-form';
import { usePhotoPicker } from './usePhotoPicker';

/** The form's `photos` with their picker. A change revalidates the fields named in `dependentFields`. */
export function useFormPhotos(form, { maxCount, dependentFields }) {
  const {
    field: { value: photos, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'photos', rules: { deps: dependentFields } });
  const picker = usePhotoPicker({
    maxCount: maxCount - photos.length,
    onPick: (newPhotos) => onChange([...photos, ...newPhotos]),
  });

  function removePhoto(photo) {
    onChange(photos.filter(({ uri }) => uri !== photo.uri));
  }

  return { ...picker, photos, error, isFull: photos.length >= maxCount, removePhoto };
}
