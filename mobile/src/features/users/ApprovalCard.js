import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { PersonAvatar } from '../../components/PersonAvatar';
import { PressArea } from '../../components/PressArea';
import { SelectionMark } from '../../components/SelectionMark';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatAge } from '../../utils/timeFormat';
import { formatUnit } from '../people/peopleLabels';
import { ApprovalButtons } from './ApprovalButtons';
import { UnitOccupancyNotice } from './UnitOccupancyNotice';

export function ApprovalCard({ user, isSelected, hasButtons, onToggle }) {
  const { timeZone } = useBuilding();
  return (
    <Panel style={isSelected && styles.selectedCard}>
      <PressArea
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle(user.id)}
        style={styles.identity}
      >
        <PersonAvatar person={user} size={48} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{user.name}</AppText>
          <Caption>{joinDetails(formatUnit(user.unitLabel), formatAge(user.createdAt, timeZone))}</Caption>
          <Caption>{user.email}</Caption>
        </View>
        <SelectionMark isSelected={isSelected} />
      </PressArea>
      <UnitOccupancyNotice user={user} />
      {hasButtons && <ApprovalButtons key={user.id} user={user} isCompact />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  selectedCard: { boxShadow: `0 0 0 2px ${colors.brand}` },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
