import { isManager } from '@fanlight/contracts/roles';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { useBuilding } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { useCurrentUser } from '../session/sessionSlice';
import { PollBallot } from './PollBallot';
import { PollMenuButton } from './PollMenuButton';
import { PollResults } from './PollResults';
import { useVote } from './useVote';

export function PollCard({ poll }) {
  const user = useCurrentUser();
  const { timeZone } = useBuilding();
  const { chosenOptionId, submitVote, isVoting } = useVote(poll.id);
  const hasResults = poll.hasVoted || poll.isClosed;
  const closingText = `${poll.isClosed ? 'Closed' : 'Closes'} ${formatDayAndTimeInSentence(poll.closesAt, timeZone)}`;

  return (
    <Panel>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.question}>
          {poll.question}
        </AppText>
        {isManager(user) && <PollMenuButton poll={poll} />}
      </View>
      {hasResults ? (
        <PollResults poll={poll} chosenOptionId={chosenOptionId} />
      ) : (
        <PollBallot poll={poll} isVoting={isVoting} onVote={submitVote} />
      )}
      <Caption>
        {joinDetails(
          hasResults ? formatCount(poll.totalVotes, 'vote') : 'Anonymous',
          poll.hasVoted && !chosenOptionId && 'You voted',
          closingText,
        )}
      </Caption>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  question: { flex: 1 },
});
