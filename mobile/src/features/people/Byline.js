import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit, ROLE_LABELS } from './peopleLabels';

/** Who wrote a post, comment or listing. `person` is a user summary from the API, and `action` is a control. */
export function Byline({ person, detail, action }) {
  return (
    <View style={styles.row}>
      <PersonAvatar person={person} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {person.name}
        </AppText>
        <Caption>{joinDetails(formatUnit(person.unitLabel), detail)}</Caption>
      </View>
      {person.role !== 'resident' && <StatusPill label={ROLE_LABELS[person.role]} />}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
