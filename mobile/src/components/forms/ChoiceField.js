import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressArea } from '../PressArea';
import { controlStyles } from './controlStyles';
import { FieldFrame } from './FieldFrame';

/** One choice among a few. `options` is `[{ value, label, icon? }]`. */
export function ChoiceField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === field.value;
          const color = isSelected ? colors.primary : colors.text;
          return (
            <PressArea
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(option.value)}
              style={[
                controlStyles.box,
                styles.option,
                isSelected && [controlStyles.active, styles.selectedOption],
              ]}
            >
              {option.icon && <Icon name={option.icon} size={20} color={color} />}
              <AppText variant="control" color={color}>
                {option.label}
              </AppText>
            </PressArea>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, minWidth: '30%', justifyContent: 'center' },
  selectedOption: { backgroundColor: colors.primaryTint },
});
