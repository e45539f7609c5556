import { SignInScreen } from '../../screens/auth/SignInScreen';

export const SIGNED_OUT_ROUTES = [{ name: 'SignIn', component: SignInScreen }];

export const PENDING_ROUTES = [];
