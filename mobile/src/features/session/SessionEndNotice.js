import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { selectSessionEndReason } from './sessionSlice';

const NOTICES_BY_REASON = {
  expired: { tone: 'info', message: 'You were signed out. Please sign in again.' },
  suspended: { tone: 'danger', message: 'Your account is suspended. Please contact management.' },
  rejected: { tone: 'warning', message: 'Your sign-up was not approved. Check your unit number.' },
  deleted: { tone: 'success', message: 'Your account has been deleted.' },
};

/** Says why the user is back at sign-in, unless they signed out themselves. */
export function SessionEndNotice() {
  const navigation = useNavigation();
  const endReason = useSelector(selectSessionEndReason);
  const notice = NOTICES_BY_REASON[endReason];
  const signUpAction = { label: 'Sign up again', onPress: () => navigation.navigate('SignUp') };
  return notice ? <Notice {...notice} action={endReason === 'rejected' && signUpAction} /> : null;
}
