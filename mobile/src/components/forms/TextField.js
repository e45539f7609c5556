import { useState } from 'react';
import { useController } from 'react-hook-form';
import { colors } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';

/** A text field of a `useSaveForm` form. With `nextField`, the return key moves to the field of that name. */
export function TextField({ form, name, label, isOptional, hint, nextField, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const nextFieldProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={fieldState.error} style={style}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...nextFieldProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          iconSize={22}
          color={colors.secondaryText}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
