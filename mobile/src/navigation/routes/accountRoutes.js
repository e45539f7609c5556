import { EditProfileScreen } from '../../screens/accounts/EditProfileScreen';
import { NotificationSettingsScreen } from '../../screens/accounts/NotificationSettingsScreen';
import { PasswordScreen } from '../../screens/accounts/PasswordScreen';

export const ACCOUNT_ROUTES = [
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'Password', component: PasswordScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
