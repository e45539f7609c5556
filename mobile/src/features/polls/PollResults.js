import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, tones } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { pollOptionStyles } from './pollOptionStyles';

function ResultBar({ option, percentage, isChosen, isLeading }) {
  return (
    <View
      accessible
      aria-label={joinDetails(
        option.text,
        `${percentage}%`,
        formatCount(option.votes, 'vote'),
        isChosen && 'Your vote',
        isLeading && 'Most votes',
      )}
      style={[pollOptionStyles.option, isChosen && pollOptionStyles.chosenOption]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[
            styles.bar,
            isChosen && styles.chosenBar,
            isLeading && styles.leadingBar,
            { width: `${percentage}%` },
          ]}
        />
      </View>
      <AppText variant="bodyStrong" style={pollOptionStyles.text}>
        {option.text}
      </AppText>
      {isChosen && <Icon name="check-circle" size={16} color={colors.primary} />}
      {isLeading && <Icon name="trophy-outline" size={16} color={tones.warning.text} />}
      <AppText variant="bodyStrong" style={styles.percentage}>
        {percentage}%
      </AppText>
    </View>
  );
}

/** Highlights the user's choice or, where this phone does not know one, the leading options. */
export function PollResults({ poll: { options, totalVotes }, chosenOptionId }) {
  const maxVoteCount = Math.max(...options.map((option) => option.votes));
  const marksLeader = !chosenOptionId && totalVotes > 0;
  return (
    <View style={pollOptionStyles.list}>
      {options.map((option) => (
        <ResultBar
          key={option.id}
          option={option}
          percentage={totalVotes === 0 ? 0 : Math.round((100 * option.votes) / totalVotes)}
          isChosen={option.id === chosenOptionId}
          isLeading={marksLeader && option.votes === maxVoteCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    backgroundColor: colors.neutralFill,
    transitionProperty: 'width',
    transitionDuration: '300ms',
  },
  chosenBar: { backgroundColor: colors.primarySoft },
  // Not orange, which would read as the user's own vote.
  leadingBar: { backgroundColor: tones.warning.fill },
  percentage: { flexShrink: 0, marginLeft: 'auto' },
});
