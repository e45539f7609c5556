import {
  isClosedStatus,
  isValidStatusTransition,
  MAX_REQUEST_COMMENT_LENGTH,
} from '@fanlight/contracts/requests';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { Composer } from '../../components/Composer';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeading } from '../../components/SectionHeading';
import { useScrollToSentComment } from '../../features/comments/useScrollToSentComment';
import { requestApi, useAddRequestCommentMutation } from '../../features/requests/requestApi';
import { RequestComments } from '../../features/requests/RequestComments';
import { RequestParticipants } from '../../features/requests/RequestParticipants';
import { CancelRequestButton, RequestStatusButtons } from '../../features/requests/RequestStatusButtons';
import { RequestSummary } from '../../features/requests/RequestSummary';
import { RequestTimeline } from '../../features/requests/RequestTimeline';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';

function RequestDetails({ request, onRefresh }) {
  const user = useCurrentUser();
  const [addComment] = useAddRequestCommentMutation();
  const { trackSentComment, scrollProps } = useScrollToSentComment(request.comments);
  const isStaff = hasStaffAccess(user);
  const canCancel = request.residentId === user.id && isValidStatusTransition(request.status, 'cancelled');

  async function sendComment(text) {
    trackSentComment(await addComment({ id: request.id, text }).unwrap());
  }

  return (
    <Screen
      title={`Request #${request.number}`}
      offlineHint="Reconnect to comment"
      footer={
        <>
          {isStaff && !isClosedStatus(request.status) && <RequestStatusButtons request={request} />}
          <Composer placeholder="Add a comment" maxLength={MAX_REQUEST_COMMENT_LENGTH} onSend={sendComment} />
        </>
      }
    >
      <ScrollContent onRefresh={onRefresh} {...scrollProps}>
        <RequestSummary request={request} />
        {isStaff && <RequestParticipants request={request} />}
        <SectionHeading title="Timeline" />
        <RequestTimeline history={request.history} />
        <SectionHeading title="Comments" />
        <RequestComments comments={request.comments} />
        {canCancel && <CancelRequestButton request={request} />}
      </ScrollContent>
    </Screen>
  );
}

export function RequestScreen({ route }) {
  const query = useCachedQuery(requestApi.endpoints.getRequest, route.params.id);
  return (
    <QueryScreen title="Request" query={query}>
      {(request) => <RequestDetails key={request.id} request={request} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
