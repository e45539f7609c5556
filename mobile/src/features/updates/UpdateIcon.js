import { IconCircle } from '../../components/IconCircle';
import { UnreadMark } from '../notifications/UnreadMark';

export function UpdateIcon({ update }) {
  return (
    <UnreadMark isUnread={!update.isRead}>
      {update.urgent ? (
        <IconCircle icon="alert-outline" tone="danger" />
      ) : (
        <IconCircle icon="bullhorn-outline" />
      )}
    </UnreadMark>
  );
}
