import { GROUP_FULL_MESSAGE, MAX_GROUP_SIZE } from '@fanlight/contracts/conversations';
import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SelectionMark } from '../../components/SelectionMark';
import { useAddGroupMembersMutation } from '../../features/conversations/conversationApi';
import { NeighborPicker } from '../../features/conversations/NeighborPicker';
import { NeighborRow } from '../../features/conversations/NeighborRow';
import { SelectedPeople } from '../../features/conversations/SelectedPeople';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';

function includesPerson(people, person) {
  return people.some(({ id }) => id === person.id);
}

function CandidateRow({ person, isMember, isSelected, onToggle }) {
  if (isMember) {
    return <NeighborRow person={person} status={{ label: 'In the group' }} />;
  }
  return (
    <NeighborRow
      person={person}
      role="checkbox"
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
      onPress={() => onToggle(person)}
    />
  );
}

/** Chooses people to add to `params.group`, or the members of a new group. */
export function GroupMembersScreen({ navigation, route }) {
  const closeScreen = useCloseScreen();
  const group = route.params?.group;
  const [people, setPeople] = useState([]);
  const [addGroupMembers] = useAddGroupMembersMutation();
  const [addPeople, isAdding] = useAction(
    async () => {
      await addGroupMembers({ id: group.id, memberIds: people.map(({ id }) => id) }).unwrap();
      closeScreen();
    },
    { successMessage: 'Added to the group' },
  );
  const isOverLimit = (group?.memberIds.length ?? 1) + people.length > MAX_GROUP_SIZE;

  const togglePerson = useCallback(
    (person) =>
      setPeople(
        includesPerson(people, person) ? people.filter(({ id }) => id !== person.id) : [person, ...people],
      ),
    [people],
  );
  const renderCandidate = useCallback(
    (person) => (
      <CandidateRow
        person={person}
        isMember={group?.memberIds.includes(person.id)}
        isSelected={includesPerson(people, person)}
        onToggle={togglePerson}
      />
    ),
    [group, people, togglePerson],
  );

  return (
    <NeighborPicker
      title={group ? 'Add people' : 'Choose people'}
      renderPerson={renderCandidate}
      footer={
        <>
          {people.length > 0 && <SelectedPeople people={people} onRemove={togglePerson} />}
          {isOverLimit && <Notice tone="danger" message={GROUP_FULL_MESSAGE} />}
          <Button
            label={group ? 'Add to group' : 'Next'}
            disabled={people.length === 0 || isOverLimit}
            isBusy={isAdding}
            onPress={group ? addPeople : () => navigation.navigate('GroupForm', { people })}
          />
        </>
      }
    />
  );
}
