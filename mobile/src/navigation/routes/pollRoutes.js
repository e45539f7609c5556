import { isManager } from '@fanlight/contracts/roles';
import { PollFormScreen } from '../../screens/polls/PollFormScreen';

export const POLL_ROUTES = [{ name: 'PollForm', component: PollFormScreen, isAllowed: isManager }];
