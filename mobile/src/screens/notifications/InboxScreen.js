import { useCallback } from 'react';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { TextButton } from '../../components/TextButton';
import { BellArtwork } from '../../features/notifications/BellArtwork';
import { InboxRow } from '../../features/notifications/InboxRow';
import { notificationApi, useMarkInboxReadMutation } from '../../features/notifications/notificationApi';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { formatDayLabel } from '../../utils/timeFormat';

const EMPTY_STATE = {
  artwork: <BellArtwork />,
  title: 'You are all caught up',
  hint: 'Arrivals, replies and updates will show here.',
};

function renderNotification(notification) {
  return <InboxRow notification={notification} />;
}

function MarkAllReadButton() {
  const [markInboxRead] = useMarkInboxReadMutation();
  const [runAction, isRunning] = useAction(() => markInboxRead().unwrap());
  return <TextButton label="Mark all read" disabled={isRunning} onPress={runAction} />;
}

export function InboxScreen() {
  const { timeZone } = useBuilding();
  const list = useCachedList(notificationApi.endpoints.listNotifications);
  const getSectionTitle = useCallback(({ createdAt }) => formatDayLabel(createdAt, timeZone), [timeZone]);

  return (
    <Screen title="Notifications" headerAction={list.firstPage?.unreadCount > 0 && <MarkAllReadButton />}>
      <PagedList
        list={list}
        renderItem={renderNotification}
        getSectionTitle={getSectionTitle}
        empty={EMPTY_STATE}
      />
    </Screen>
  );
}
