import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ItemRow } from '../ItemRow';

export function ConfirmationPrompt({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive,
  onAnswer,
}) {
  return (
    <>
      <AppText color={colors.secondaryText} style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button label={cancelLabel} variant="neutral" onPress={() => onAnswer(false)} />
    </>
  );
}

export function OptionsPrompt({ options, selectedValue, onAnswer }) {
  return (
    <View>
      {options.map(({ value, label, description, icon, tone }) => (
        <ItemRow
          key={value}
          icon={icon}
          tone={tone}
          title={label}
          subtitle={description}
          aria-label={value === selectedValue ? `${label}, selected` : label}
          trailing={value === selectedValue && <Icon name="check" color={colors.primary} />}
          onPress={() => onAnswer(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
