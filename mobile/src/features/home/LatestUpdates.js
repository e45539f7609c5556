import { UpdateRow } from '../updates/UpdateRow';
import { HomeSection } from './HomeSection';

const EMPTY_ROW = {
  icon: 'bullhorn-outline',
  title: 'No updates yet',
  subtitle: 'Building news will appear here',
};

export function LatestUpdates({ updates }) {
  return (
    <HomeSection title="Updates" listRouteName="Updates" empty={EMPTY_ROW}>
      {updates.map((update) => (
        <UpdateRow key={update.id} update={update} />
      ))}
    </HomeSection>
  );
}
