import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { formatCount } from '../../utils/textFormat';
import { selectOutboxItems } from '../outbox/outboxSlice';
import { signOut } from '../session/sessionThunks';

/** Returns the function that signs out. It asks first when that would delete unsent outbox items. */
export function useSignOut() {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectOutboxItems).length;
  const [runSignOut] = useAction(() => dispatch(signOut()), {
    confirmation: unsentCount > 0 && {
      title: 'Sign out before sending?',
      message: `Signing out deletes ${formatCount(unsentCount, 'unsent message or request', 'unsent messages or requests')} from this phone.`,
      confirmLabel: 'Sign out and delete',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    },
  });
  return runSignOut;
}
