import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PersonAvatar } from '../../components/PersonAvatar';
import { colors } from '../../styles/tokens';
import { useCurrentUser } from '../session/sessionSlice';

export function NewPostPrompt({ onPress }) {
  const user = useCurrentUser();
  return (
    <Panel aria-label="Share with your neighbors" onPress={onPress} style={styles.panel}>
      <PersonAvatar person={user} />
      <AppText color={colors.secondaryText} style={styles.label}>
        Share with your neighbors
      </AppText>
      <Icon name="image-outline" size={24} color={colors.primary} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  label: { flex: 1 },
});
