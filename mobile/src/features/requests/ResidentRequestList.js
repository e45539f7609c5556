import { isClosedStatus } from '@fanlight/contracts/requests';
import { PagedList } from '../../components/lists/PagedList';
import { NO_REQUEST_FILTER } from './requestApi';
import { renderRequestCard } from './RequestCard';
import { ToolboxArtwork } from './ToolboxArtwork';
import { isUnsentRequest, useRequestList } from './useRequestList';

function getSectionTitle(item) {
  if (isUnsentRequest(item)) {
    return 'Not sent yet';
  }
  return isClosedStatus(item.status) ? 'Past' : 'Open';
}

export function ResidentRequestList({ createAction }) {
  const list = useRequestList(NO_REQUEST_FILTER);
  return (
    <PagedList
      list={list}
      layout="cards"
      renderItem={renderRequestCard}
      getSectionTitle={getSectionTitle}
      floatingAction={createAction}
      empty={{
        artwork: <ToolboxArtwork />,
        title: 'Nothing to fix',
        hint: 'If something breaks, tell us here.',
        action: createAction,
      }}
    />
  );
}
