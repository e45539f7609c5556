import { groupNameSchema } from '@fanlight/contracts/conversations';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { announceSuccess } from '../../components/toasts';
import {
  useRenameGroupMutation,
  useStartConversationMutation,
} from '../../features/conversations/conversationApi';
import { NeighborRow } from '../../features/conversations/NeighborRow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { formatCount } from '../../utils/textFormat';

/** Renames `params.group`, or creates a group with `params.people`. */
export function GroupFormScreen({
  navigation,
  route: {
    params: { group, people = group.members },
  },
}) {
  const [startConversation] = useStartConversationMutation();
  const [renameGroup] = useRenameGroupMutation();

  function showRenamedGroup() {
    announceSuccess('Group renamed');
    navigation.goBack();
  }

  function showNewGroup(conversation) {
    navigation.popToTop();
    navigation.navigate('Thread', { id: conversation.id, conversation });
  }

  const form = useSaveForm({
    schema: groupNameSchema,
    defaultValues: { name: group?.name ?? '' },
    onSave: ({ name }) =>
      (group
        ? renameGroup({ id: group.id, name })
        : startConversation({ name, memberIds: people.map(({ id }) => id) })
      ).unwrap(),
    onSaved: group ? showRenamedGroup : showNewGroup,
  });

  return (
    <FormScreen
      title={group ? 'Rename group' : 'New group'}
      form={form}
      submitLabel={group ? 'Save name' : 'Create group'}
    >
      <TextField
        form={form}
        name="name"
        label="Group name"
        placeholder="Dog walkers, Floor 12…"
        hint="Everyone in the group sees this name."
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <View>
        <AppText variant="bodyStrong">
          {group ? 'Members' : `You and ${formatCount(people.length, 'neighbor')}`}
        </AppText>
        {people.map((person) => (
          <NeighborRow key={person.id} person={person} />
        ))}
      </View>
    </FormScreen>
  );
}
