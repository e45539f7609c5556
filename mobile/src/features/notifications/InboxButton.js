import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../styles/tokens';

export function InboxButton({ unreadCount }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={unreadCount > 0 ? 'bell-badge-outline' : 'bell-outline'}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications, none unread'}
      color={colors.primary}
      fill={colors.surface}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
