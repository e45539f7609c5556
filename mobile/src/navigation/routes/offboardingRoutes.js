import { DeleteAccountScreen } from '../../screens/offboarding/DeleteAccountScreen';

export const OFFBOARDING_ROUTES = [{ name: 'DeleteAccount', component: DeleteAccountScreen }];
