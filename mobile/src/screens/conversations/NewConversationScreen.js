import { ActivityIndicator } from 'react-native';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { NeighborPicker } from '../../features/conversations/NeighborPicker';
import { NeighborRow } from '../../features/conversations/NeighborRow';
import { useOpenDirectConversation } from '../../features/conversations/useOpenDirectConversation';
import { colors } from '../../styles/tokens';

function RecipientRow({ person }) {
  const [openConversation, isOpening] = useOpenDirectConversation(person);
  return (
    <NeighborRow
      person={person}
      aria-busy={isOpening}
      trailing={isOpening ? <ActivityIndicator aria-hidden color={colors.brand} /> : undefined}
      onPress={openConversation}
    />
  );
}

function renderRecipient(person) {
  return <RecipientRow key={person.id} person={person} />;
}

export function NewConversationScreen({ navigation }) {
  return (
    <NeighborPicker
      title="New message"
      renderPerson={renderRecipient}
      listHeader={
        <>
          <RowGroup>
            <ItemRow
              icon="account-multiple-plus-outline"
              title="New group"
              subtitle="Talk with several neighbors at once"
              onPress={() => navigation.navigate('GroupMembers')}
            />
          </RowGroup>
          <SectionHeading title="In your building" />
        </>
      }
    />
  );
}
