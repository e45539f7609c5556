import { REQUEST_CATEGORIES } from '@fanlight/contracts/requests';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Icon } from '../../components/Icon';
import { PressArea } from '../../components/PressArea';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { REQUEST_CATEGORY_LABELS } from './requestLabels';

function CategoryOption({ category, isSelected, onSelect }) {
  const { label, icon } = REQUEST_CATEGORY_LABELS[category];
  return (
    <PressArea
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(category)}
      style={styles.option}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Icon name={icon} size={26} color={isSelected ? colors.inverseText : colors.primary} />
      </View>
      <AppText variant="label" color={isSelected ? colors.primary : colors.text}>
        {label}
      </AppText>
    </PressArea>
  );
}

export function RequestCategoryField({ form, label }) {
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {REQUEST_CATEGORIES.map((category) => (
          <CategoryOption
            key={category}
            category={category}
            isSelected={category === field.value}
            onSelect={field.onChange}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps five options on one line at 320 points.
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginHorizontal: -spacing.sm },
  option: { flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: spacing.xs },
  circle: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  selectedCircle: { backgroundColor: colors.primary },
});
