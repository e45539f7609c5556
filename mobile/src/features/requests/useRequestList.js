import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useCachedList } from '../../hooks/useCachedQuery';
import { selectOutboxItems } from '../outbox/outboxSlice';
import { requestApi } from './requestApi';

export function isUnsentRequest(item) {
  return item.type === 'request';
}

function selectUnsentRequests(state) {
  return selectOutboxItems(state).filter(isUnsentRequest);
}

/** The list of requests that match `filter`, preceded by the outbox items that the server does not list yet. */
export function useRequestList(filter) {
  const list = useCachedList(requestApi.endpoints.listRequests, filter);
  const unsentRequests = useSelector(selectUnsentRequests, shallowEqual);
  const items = useMemo(() => {
    if (unsentRequests.length === 0) {
      return list.items;
    }
    const requests = list.items ?? [];
    const listedIds = new Set(requests.map((request) => request.id));
    return [...unsentRequests.filter((item) => !listedIds.has(item.id)), ...requests];
  }, [list.items, unsentRequests]);
  return { ...list, items };
}
