import { Button } from '../../components/Button';
import { ItemRow } from '../../components/ItemRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { RowGroup } from '../../components/RowGroup';
import { QueryContent } from '../../components/states/QueryContent';
import { TextButton } from '../../components/TextButton';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { PassTicket } from '../../features/visitors/PassTicket';
import { SharePassButtons } from '../../features/visitors/SharePassButtons';
import { useDeskAction } from '../../features/visitors/useDeskAction';
import { useCancelVisitorMutation, visitorApi } from '../../features/visitors/visitorApi';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { formatDayAndTimeRange, formatLongDay } from '../../utils/timeFormat';

function VisitDetails({ visitor }) {
  const { timeZone } = useBuilding();
  return (
    <RowGroup>
      <ItemRow
        icon="clock-outline"
        title={formatDayAndTimeRange(visitor.windowStart, visitor.windowEnd, timeZone)}
        subtitle={formatLongDay(visitor.windowStart, timeZone)}
      />
      {visitor.note && (
        <ItemRow icon="note-text-outline" title="Note for the desk" subtitle={visitor.note} isExpanded />
      )}
    </RowGroup>
  );
}

function CancelPassButton({ visitor }) {
  const [cancelVisitor] = useCancelVisitorMutation();
  const [cancelPass, isCancelling] = useAction(() => cancelVisitor(visitor.id).unwrap(), {
    successMessage: 'Pass cancelled',
    confirmation: {
      title: 'Cancel this pass?',
      message: `${visitor.name} will not be able to check in with it.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep pass',
      isDestructive: true,
    },
  });
  return <TextButton label="Cancel pass" tone="danger" disabled={isCancelling} onPress={cancelPass} />;
}

function HostButtons({ visitor, navigation }) {
  if (visitor.status === 'expected') {
    return <SharePassButtons visitor={visitor} />;
  }
  return (
    <Button
      label="Invite again"
      icon="account-plus-outline"
      onPress={() => navigation.navigate('VisitorForm', { previousVisitor: visitor })}
    />
  );
}

export function VisitorPassScreen({ navigation, route }) {
  const user = useCurrentUser();
  const query = useCachedQuery(visitorApi.endpoints.getVisitor, route.params.id);
  const visitor = query.data;
  const deskAction = useDeskAction(visitor);
  const isHost = visitor?.hostId === user.id;
  const isEditable = isHost && visitor.status === 'expected';

  return (
    <Screen
      title="Visitor pass"
      headerAction={
        isEditable && (
          <TextButton label="Edit" onPress={() => navigation.navigate('VisitorForm', { visitor })} />
        )
      }
      footer={isHost ? <HostButtons visitor={visitor} navigation={navigation} /> : deskAction.button}
    >
      <QueryContent query={query}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <PassTicket visitor={visitor} />
            <VisitDetails visitor={visitor} />
            {isEditable && <CancelPassButton visitor={visitor} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
