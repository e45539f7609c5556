import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { selectSessionEndReason } from './sessionSlice';

const NOTICES_BY_REASON = {
  expired: { tone: 'info', message: 'You were signed out. Please sign in again.' },
  suspended: { tone: 'danger', message: 'Your account is suspended. Please contact management.' },
  deleted: { tone: 'success', message: 'Your account has been deleted.' },
};

/** Says why the user is back at sign-in, unless they signed out themselves. */
export function SessionEndNotice() {
  const notice = NOTICES_BY_REASON[useSelector(selectSessionEndReason)];
  return notice ? <Notice {...notice} /> : null;
}
