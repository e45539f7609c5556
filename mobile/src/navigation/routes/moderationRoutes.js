import { isManager } from '@fanlight/contracts/roles';
import { ReviewQueueScreen } from '../../screens/moderation/ReviewQueueScreen';

export const MODERATION_ROUTES = [{ name: 'Reports', component: ReviewQueueScreen, isAllowed: isManager }];
