import { isClosedStatus } from '@fanlight/contracts/requests';
import { useState } from 'react';
import { SectionFilters } from '../../components/SectionFilters';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';
import { useCurrentUser } from '../session/sessionSlice';
import { NO_REQUEST_FILTER } from './requestApi';
import { RequestList } from './RequestList';
import { isUnsentRequest, useRequestList } from './useRequestList';

const EMPTY_TEXTS_BY_FILTER_NAME = {
  open: { title: 'All caught up', hint: 'New requests appear here as they come in.' },
  mine: { title: 'Nothing assigned to you', hint: 'Start a request and it becomes yours.' },
  submitted: { title: 'No new requests', hint: 'New requests appear here as they come in.' },
  in_progress: { title: 'Nothing in progress', hint: 'Requests move here when work starts.' },
  on_hold: { title: 'Nothing on hold', hint: 'Paused work is listed here.' },
  completed: { title: 'Nothing completed yet', hint: 'Finished work is listed here.' },
  cancelled: { title: 'Nothing cancelled', hint: 'Cancelled requests are listed here.' },
};

function buildFilterOptions(counts) {
  return [
    { value: 'open', label: 'Open', count: counts?.open },
    { value: 'mine', label: 'Mine', count: counts?.assignedToMe },
    { value: 'submitted', label: 'Submitted', count: counts?.submitted },
    { value: 'in_progress', label: 'In progress', count: counts?.inProgress },
    { value: 'on_hold', label: 'On hold', count: counts?.onHold },
    { value: 'completed', label: 'Completed' },
    { value: 'cancelled', label: 'Cancelled' },
  ];
}

function buildFilter(filterName, user) {
  if (filterName === 'open') {
    return NO_REQUEST_FILTER;
  }
  return filterName === 'mine' ? { assigneeId: user.id } : { status: filterName };
}

function getSectionTitle(item) {
  if (isUnsentRequest(item)) {
    return 'Not sent yet';
  }
  if (isClosedStatus(item.status)) {
    return 'Recently closed';
  }
  return item.priority === 'urgent' ? 'Urgent' : 'Normal priority';
}

export function RequestQueue() {
  const user = useCurrentUser();
  const [filterName, setFilterName] = useState('open');
  const list = useRequestList(buildFilter(filterName, user));
  const counts = useLastDefinedValue(list.firstPage?.counts);

  return (
    <>
      <SectionFilters options={buildFilterOptions(counts)} value={filterName} onChange={setFilterName} />
      <RequestList
        key={filterName}
        list={list}
        getSectionTitle={getSectionTitle}
        emptyTexts={EMPTY_TEXTS_BY_FILTER_NAME[filterName]}
      />
    </>
  );
}
