import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PressArea } from '../../components/PressArea';
import { colors } from '../../styles/tokens';
import { pollOptionStyles } from './pollOptionStyles';

/** A vote cannot be changed, so choosing an option and casting it are separate taps. */
export function PollBallot({ poll, isVoting, onVote }) {
  const [selectedOptionId, setSelectedOptionId] = useState(null);

  return (
    <>
      <View role="radiogroup" aria-label={poll.question} style={pollOptionStyles.list}>
        {poll.options.map(({ id, text }) => {
          const isSelected = id === selectedOptionId;
          return (
            <PressArea
              key={id}
              role="radio"
              aria-checked={isSelected}
              disabled={isVoting}
              onPress={() => setSelectedOptionId(id)}
              style={[
                pollOptionStyles.option,
                isSelected && [pollOptionStyles.chosenOption, styles.selectedOption],
              ]}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={20}
                color={isSelected ? colors.primary : colors.icon}
              />
              <AppText variant="bodyStrong" style={pollOptionStyles.text}>
                {text}
              </AppText>
            </PressArea>
          );
        })}
      </View>
      <Button
        isCompact
        label="Vote"
        disabled={selectedOptionId === null}
        isBusy={isVoting}
        onPress={() => onVote(selectedOptionId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  selectedOption: { backgroundColor: colors.primaryTint },
});
