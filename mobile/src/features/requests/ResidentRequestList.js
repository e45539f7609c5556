import { isClosedStatus } from '@fanlight/contracts/requests';
import { NO_REQUEST_FILTER } from './requestApi';
import { RequestList } from './RequestList';
import { isUnsentRequest, useRequestList } from './useRequestList';

const EMPTY_TEXTS = { title: 'Nothing to fix', hint: 'If something breaks, tell us here.' };

function getSectionTitle(item) {
  if (isUnsentRequest(item)) {
    return 'Not sent yet';
  }
  return isClosedStatus(item.status) ? 'Past' : 'Open';
}

export function ResidentRequestList() {
  const list = useRequestList(NO_REQUEST_FILTER);
  return <RequestList list={list} getSectionTitle={getSectionTitle} emptyTexts={EMPTY_TEXTS} />;
}
