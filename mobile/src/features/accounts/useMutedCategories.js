import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { normalizeError } from '../../api/apiError';
import { announceFailure } from '../../components/toasts';
import { useCurrentUser } from '../session/sessionSlice';
import { updateCurrentUser } from '../session/sessionThunks';
import { useSaveMutedCategoriesMutation } from './accountApi';

/** Returns `[mutedCategories, toggleCategory]`. A toggle shows at once, and reverts if its save fails. */
export function useMutedCategories() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const [saveMutedCategories] = useSaveMutedCategoriesMutation();
  const [unsavedCategories, setUnsavedCategories] = useState(null);
  const previousSaveRef = useRef(Promise.resolve());
  const mutedCategories = unsavedCategories ?? user.mutedCategories;

  async function saveCategories(categories) {
    try {
      await dispatch(updateCurrentUser(await saveMutedCategories(categories).unwrap()));
    } catch (error) {
      announceFailure(normalizeError(error).message);
    }
    setUnsavedCategories((latestCategories) => (latestCategories === categories ? null : latestCategories));
  }

  function toggleCategory(category) {
    const categories = mutedCategories.includes(category)
      ? mutedCategories.filter((mutedCategory) => mutedCategory !== category)
      : [...mutedCategories, category];
    setUnsavedCategories(categories);
    // Each save sends the whole list, so saves must reach the server in order.
    previousSaveRef.current = previousSaveRef.current.then(() => saveCategories(categories));
  }

  return [mutedCategories, toggleCategory];
}
