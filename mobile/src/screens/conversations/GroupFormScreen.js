import { groupNameSchema } from '@fanlight/contracts/conversations';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { SuggestionField } from '../../components/forms/SuggestionField';
import { SectionHeading } from '../../components/SectionHeading';
import { announceSuccess } from '../../components/toasts';
import {
  useRenameGroupMutation,
  useStartConversationMutation,
} from '../../features/conversations/conversationApi';
import { ConversationBanner } from '../../features/conversations/ConversationBanner';
import { NeighborRow } from '../../features/conversations/NeighborRow';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';
import { formatCount } from '../../utils/textFormat';

const NAME_SUGGESTIONS = ['Our floor', 'Dog walkers', 'Book club', 'Parents'];

/** Renames `params.group`, or creates a group with `params.people`. */
export function GroupFormScreen({ navigation, route }) {
  const closeScreen = useCloseScreen();
  const { group, people } = route.params;
  const user = useCurrentUser();
  const members = group ? group.members : [user, ...people];
  const [startConversation] = useStartConversationMutation();
  const [renameGroup] = useRenameGroupMutation();

  function showRenamedGroup() {
    announceSuccess('Group renamed');
    closeScreen();
  }

  function showNewGroup(conversation) {
    navigation.popToTop();
    navigation.navigate('Thread', { id: conversation.id, conversation });
  }

  function saveGroup({ name }) {
    return group
      ? renameGroup({ id: group.id, name }).unwrap()
      : startConversation({ name, memberIds: people.map(({ id }) => id) }).unwrap();
  }

  const form = useSaveForm({
    schema: groupNameSchema,
    defaultValues: { name: group?.name ?? '' },
    onSave: saveGroup,
    onSaved: group ? showRenamedGroup : showNewGroup,
  });
  const typedName = useWatch({ control: form.control, name: 'name' });

  return (
    <FormScreen
      title={group ? 'Rename group' : 'New group'}
      form={form}
      submitLabel={group ? 'Save name' : 'Create group'}
    >
      <ConversationBanner
        people={members}
        title={typedName.trim() || 'Name your group'}
        caption={formatCount(members.length, 'member')}
      />
      <SuggestionField
        form={form}
        name="name"
        label="Group name"
        placeholder="Pick one below or type your own"
        suggestions={NAME_SUGGESTIONS}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <View>
        <SectionHeading title="Members" />
        {members.map((person) => (
          <NeighborRow key={person.id} person={person} status={person.id === user.id && { label: 'You' }} />
        ))}
      </View>
    </FormScreen>
  );
}
