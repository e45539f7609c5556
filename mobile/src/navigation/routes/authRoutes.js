import { EnterCodeScreen } from '../../screens/auth/EnterCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WaitingScreen } from '../../screens/auth/WaitingScreen';
import { DeleteAccountScreen } from '../../screens/offboarding/DeleteAccountScreen';

export const SIGNED_OUT_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'EnterCode', component: EnterCodeScreen },
];

export const REJECTED_ROUTES = [{ name: 'Waiting', component: WaitingScreen }, ...SIGNED_OUT_ROUTES];

export const PENDING_ROUTES = [
  { name: 'Waiting', component: WaitingScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
