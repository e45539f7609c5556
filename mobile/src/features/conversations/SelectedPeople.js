import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PersonAvatar } from '../../components/PersonAvatar';
import { PressArea } from '../../components/PressArea';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { getFirstName } from './conversationLabels';

export function SelectedPeople({ people, onRemove }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {people.map((person) => (
        <PressArea
          key={person.id}
          aria-label={`Remove ${person.name}`}
          onPress={() => onRemove(person)}
          style={styles.pill}
        >
          <PersonAvatar person={person} size={32} />
          <AppText variant="control">{getFirstName(person.name)}</AppText>
          <Icon name="close" size={16} color={colors.secondaryText} />
        </PressArea>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
});
