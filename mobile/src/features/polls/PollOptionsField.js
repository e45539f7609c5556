import { MAX_POLL_OPTION_COUNT, MIN_POLL_OPTION_COUNT } from '@fanlight/contracts/polls';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextBox } from '../../components/forms/TextBox';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../styles/tokens';
import { pollOptionStyles } from './pollOptionStyles';

/** Edits the form's `options`, an array of strings. */
export function PollOptionsField({ form }) {
  const inputsRef = useRef([]);
  const {
    field: { value: options, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'options' });

  function setOptionText(changedIndex, text) {
    onChange(options.map((option, index) => (index === changedIndex ? text : option)));
  }

  function removeOption(removedIndex) {
    onChange(options.filter((_option, index) => index !== removedIndex));
  }

  return (
    <FieldFrame label="Options" error={error?.root ?? error}>
      <View style={pollOptionStyles.list}>
        {options.map((option, index) => {
          const label = `Option ${index + 1}`;
          const isLast = index === options.length - 1;
          return (
            <FieldFrame key={label} error={error?.[index]}>
              <TextBox
                ref={(input) => {
                  inputsRef.current[index] = input;
                }}
                aria-label={label}
                placeholder={label}
                value={option}
                onChangeText={(text) => setOptionText(index, text)}
                isInvalid={Boolean(error?.[index])}
                autoFocus={index >= MIN_POLL_OPTION_COUNT}
                returnKeyType={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
                trailing={
                  options.length > MIN_POLL_OPTION_COUNT && (
                    <IconButton
                      icon="close"
                      label={`Remove option ${index + 1}`}
                      iconSize={20}
                      color={colors.secondaryText}
                      onPress={() => removeOption(index)}
                    />
                  )
                }
              />
            </FieldFrame>
          );
        })}
        {options.length < MAX_POLL_OPTION_COUNT && (
          <Button
            isCompact
            variant="tinted"
            icon="plus"
            label="Add option"
            onPress={() => onChange([...options, ''])}
          />
        )}
      </View>
    </FieldFrame>
  );
}
