import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { normalizeError } from '../api/apiError';
import { baseApi } from '../api/baseApi';
import { useSheets } from '../components/sheets/SheetProvider';
import { announceFailure, announceSuccess } from '../components/toasts';

/**
 * Wraps a write that a button starts. Returns `[runAction, isRunning]`.
 * It asks for `confirmation` (the options of `confirmAction`) if given, ignores a second tap,
 * and shows `successMessage` or the failure as a toast. `waitsForRefetch` keeps it running until the
 * invalidated queries have reloaded, for a button that only their new data removes.
 */
export function useAction(action, { confirmation, successMessage, waitsForRefetch = false } = {}) {
  const dispatch = useDispatch();
  const { confirmAction } = useSheets();
  const [isRunning, setIsRunning] = useState(false);
  const isBusyRef = useRef(false);

  async function runAction(...parameters) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    try {
      if (confirmation && !(await confirmAction(confirmation))) {
        return;
      }
      setIsRunning(true);
      await action(...parameters);
      if (successMessage) {
        announceSuccess(successMessage);
      }
      if (waitsForRefetch) {
        await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
      }
    } catch (error) {
      announceFailure(normalizeError(error).message);
    } finally {
      isBusyRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
