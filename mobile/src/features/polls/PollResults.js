import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { pollOptionStyles } from './pollOptionStyles';

function ResultBar({ option, percentage, isChosen, isHighlighted }) {
  return (
    <View
      accessible
      aria-label={joinDetails(
        option.text,
        `${percentage}%`,
        formatCount(option.votes, 'vote'),
        isChosen && 'Your vote',
      )}
      style={[pollOptionStyles.option, isChosen && pollOptionStyles.chosenOption]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[styles.bar, isHighlighted && styles.highlightedBar, { width: `${percentage}%` }]}
        />
      </View>
      <AppText variant="bodyStrong" style={pollOptionStyles.text}>
        {option.text}
      </AppText>
      {isChosen && <Icon name="check-circle" size={16} color={colors.primary} />}
      <AppText variant="bodyStrong" style={styles.percentage}>
        {percentage}%
      </AppText>
    </View>
  );
}

/** Highlights the user's choice or, where this phone does not know one, the leading options. */
export function PollResults({ poll: { options, totalVotes }, chosenOptionId }) {
  const maxVoteCount = Math.max(...options.map((option) => option.votes));
  return (
    <View style={pollOptionStyles.list}>
      {options.map((option) => (
        <ResultBar
          key={option.id}
          option={option}
          percentage={totalVotes === 0 ? 0 : Math.round((100 * option.votes) / totalVotes)}
          isChosen={option.id === chosenOptionId}
          isHighlighted={chosenOptionId ? option.id === chosenOptionId : option.votes === maxVoteCount}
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
  highlightedBar: { backgroundColor: colors.primarySoft },
  percentage: { flexShrink: 0, marginLeft: 'auto' },
});
