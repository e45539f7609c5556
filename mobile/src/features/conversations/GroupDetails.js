import { MAX_GROUP_SIZE } from '@fanlight/contracts/conversations';
import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useActionMenu } from '../../components/sheets/useActionMenu';
import { useAction } from '../../hooks/useAction';
import { formatCount } from '../../utils/textFormat';
import { useBlockItem } from '../blocks/useBlockItem';
import { useCurrentUser } from '../session/sessionSlice';
import { useLeaveGroupMutation } from './conversationApi';
import { ConversationBanner } from './ConversationBanner';
import { NeighborRow } from './NeighborRow';
import { useMessageItem } from './useMessageItem';

const LEAVE_CONFIRMATION = {
  title: 'Leave this group?',
  message: 'You will no longer see its messages. A member can add you again.',
  confirmLabel: 'Leave',
  isDestructive: true,
};

function OtherMemberRow({ person }) {
  const messageItem = useMessageItem(person);
  const blockItem = useBlockItem(person);
  const openMenu = useActionMenu('Member options', [messageItem, blockItem]);
  return <NeighborRow person={person} onPress={openMenu} />;
}

export function GroupDetails({ group }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [leaveGroup] = useLeaveGroupMutation();
  const [confirmLeave] = useAction(
    async () => {
      await leaveGroup(group.id).unwrap();
      navigation.popToTop();
    },
    { confirmation: LEAVE_CONFIRMATION, successMessage: 'You left the group' },
  );

  return (
    <>
      <ConversationBanner
        people={group.members}
        title={group.name}
        caption={formatCount(group.members.length, 'member')}
      />
      <RowGroup>
        {group.members.length < MAX_GROUP_SIZE && (
          <ItemRow
            icon="account-plus-outline"
            title="Add people"
            onPress={() => navigation.navigate('GroupMembers', { group })}
          />
        )}
        <ItemRow
          icon="pencil-outline"
          tone="info"
          title="Rename group"
          onPress={() => navigation.navigate('GroupForm', { group })}
        />
        <ItemRow
          icon="exit-to-app"
          tone="danger"
          title="Leave group"
          trailing={null}
          onPress={confirmLeave}
        />
      </RowGroup>
      <SectionHeading title="Members" />
      <RowGroup>
        {group.members.map((person) =>
          person.id === user.id ? (
            <NeighborRow key={person.id} person={person} status={{ label: 'You' }} />
          ) : (
            <OtherMemberRow key={person.id} person={person} />
          ),
        )}
      </RowGroup>
    </>
  );
}
