import { BlockedPeopleScreen } from '../../screens/blocks/BlockedPeopleScreen';
import { ConversationDetailsScreen } from '../../screens/conversations/ConversationDetailsScreen';
import { GroupFormScreen } from '../../screens/conversations/GroupFormScreen';
import { GroupMembersScreen } from '../../screens/conversations/GroupMembersScreen';
import { NewConversationScreen } from '../../screens/conversations/NewConversationScreen';
import { ThreadScreen } from '../../screens/conversations/ThreadScreen';

export const CONVERSATION_ROUTES = [
  { name: 'Thread', component: ThreadScreen },
  { name: 'NewConversation', component: NewConversationScreen },
  { name: 'ConversationDetails', component: ConversationDetailsScreen },
  { name: 'GroupMembers', component: GroupMembersScreen },
  { name: 'GroupForm', component: GroupFormScreen },
  { name: 'BlockedPeople', component: BlockedPeopleScreen },
];
