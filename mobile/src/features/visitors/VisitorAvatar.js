import { IconCircle } from '../../components/IconCircle';
import { PersonAvatar } from '../../components/PersonAvatar';

export function VisitorAvatar({ visitor }) {
  return visitor.type === 'delivery' ? (
    <IconCircle icon="truck-outline" tone="info" />
  ) : (
    <PersonAvatar person={visitor} />
  );
}
