import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { describeNeighbor } from './conversationLabels';

/** An ItemRow for a user summary from the API. */
export function NeighborRow({ person, ...rowProps }) {
  return (
    <ItemRow
      leading={<PersonAvatar person={person} />}
      title={person.name}
      subtitle={describeNeighbor(person)}
      {...rowProps}
    />
  );
}
