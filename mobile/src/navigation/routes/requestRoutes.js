import { RequestFormScreen } from '../../screens/requests/RequestFormScreen';
import { RequestScreen } from '../../screens/requests/RequestScreen';

export const REQUEST_ROUTES = [
  { name: 'RequestForm', component: RequestFormScreen },
  { name: 'Request', component: RequestScreen },
];
