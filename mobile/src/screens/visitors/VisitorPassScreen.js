import { Button } from '../../components/Button';
import { ItemRow } from '../../components/ItemRow';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { DeskActionButton } from '../../features/visitors/DeskActionButton';
import { PassTicket } from '../../features/visitors/PassTicket';
import { SharePassButtons } from '../../features/visitors/SharePassButtons';
import { useDeskState } from '../../features/visitors/useDeskState';
import { useCancelVisitorMutation, visitorApi } from '../../features/visitors/visitorApi';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { formatDayAndTimeInSentence, formatDayAndTimeRange, formatLongDay } from '../../utils/timeFormat';

const TITLE = 'Visitor pass';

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

function HostPass({ visitor, navigation, onRefresh }) {
  const isEditable = visitor.status === 'expected';
  return (
    <Screen
      title={TITLE}
      headerAction={
        isEditable && (
          <TextButton label="Edit" onPress={() => navigation.navigate('VisitorForm', { visitor })} />
        )
      }
      footer={<HostButtons visitor={visitor} navigation={navigation} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <PassTicket visitor={visitor} />
        <VisitDetails visitor={visitor} />
        {isEditable && <CancelPassButton visitor={visitor} />}
      </ScrollContent>
    </Screen>
  );
}

function EarlyArrivalNotice({ visitor, isForLaterDay }) {
  const startText = formatDayAndTimeInSentence(visitor.windowStart, useBuilding().timeZone);
  if (isForLaterDay) {
    return (
      <Notice tone="danger" icon="calendar-alert" message={`Not valid today. It starts ${startText}.`} />
    );
  }
  return (
    <Notice tone="warning" icon="clock-alert-outline" message={`Not due yet. It starts ${startText}.`} />
  );
}

function DeskPass({ visitor, onRefresh }) {
  const { isEarly, isForLaterDay, hasAction } = useDeskState(visitor);
  return (
    <Screen title={TITLE} footer={hasAction && <DeskActionButton visitor={visitor} isEarly={isEarly} />}>
      <ScrollContent onRefresh={onRefresh}>
        {isEarly && <EarlyArrivalNotice visitor={visitor} isForLaterDay={isForLaterDay} />}
        <PassTicket visitor={visitor} codeHint="Compare it with the visitor’s code" />
        <VisitDetails visitor={visitor} />
      </ScrollContent>
    </Screen>
  );
}

/** `params.isAtDesk` gives staff the desk's view of a pass that they host themselves. */
export function VisitorPassScreen({ navigation, route: { params } }) {
  const user = useCurrentUser();
  const query = useCachedQuery(visitorApi.endpoints.getVisitor, params.id);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(visitor) =>
        visitor.hostId === user.id && !params.isAtDesk ? (
          <HostPass visitor={visitor} navigation={navigation} onRefresh={query.refetch} />
        ) : (
          <DeskPass visitor={visitor} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}
