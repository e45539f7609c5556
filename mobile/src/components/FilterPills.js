import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/tokens';
import { joinDetails } from '../utils/textFormat';
import { AppText } from './AppText';
import { PressArea } from './PressArea';

/** Keeps the pill of `selectedValue` as near the middle of the screen as the row allows. */
function useCenteredPill(selectedValue) {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[selectedValue];

  useEffect(() => {
    if (selectedCenter > 0) {
      scrollViewRef.current.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
    }
  }, [selectedCenter, windowWidth]);

  function recordPillLayout(value, { x, width }) {
    setCentersByValue((centers) => ({ ...centers, [value]: x + width / 2 }));
  }

  return { scrollViewRef, recordPillLayout };
}

/**
 * `options` is `[{ value, label, count? }]`. It scrolls to the screen's edges from inside the screen margin.
 * `isOutlined` is for a second row of pills, below a tab's sections.
 * Screen readers announce the pills as tabs, or as radio buttons when `isFormControl`.
 */
export function FilterPills({ options, value, isOutlined = false, isFormControl = false, onChange }) {
  const { scrollViewRef, recordPillLayout } = useCenteredPill(value);
  const selectedStyle = isOutlined ? styles.selectedOutlinedPill : styles.selectedPill;
  const selectedColor = isOutlined ? colors.primary : colors.inverseText;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role={isFormControl ? 'radiogroup' : 'tablist'}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const accessibilityProps = isFormControl
          ? { role: 'radio', 'aria-checked': isSelected }
          : { role: 'tab', 'aria-selected': isSelected };
        return (
          <PressArea
            key={option.value}
            {...accessibilityProps}
            onPress={() => onChange(option.value)}
            onLayout={(event) => recordPillLayout(option.value, event.nativeEvent.layout)}
            style={styles.touchTarget}
          >
            <View style={[styles.pill, isOutlined && styles.outlinedPill, isSelected && selectedStyle]}>
              <AppText variant="control" color={isSelected ? selectedColor : colors.text}>
                {joinDetails(option.label, option.count)}
              </AppText>
            </View>
          </PressArea>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralFill,
  },
  selectedPill: { backgroundColor: colors.darkSurface },
  outlinedPill: {
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOutlinedPill: { borderColor: colors.brand, backgroundColor: colors.primaryTint },
});
