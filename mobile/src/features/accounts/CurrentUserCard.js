import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { Panel } from '../../components/Panel';
import { PersonAvatar } from '../../components/PersonAvatar';
import { PressArea } from '../../components/PressArea';
import { spacing } from '../../styles/tokens';
import { AccountFacts } from './AccountFacts';

export function CurrentUserCard({ user }) {
  const navigation = useNavigation();
  return (
    <Panel>
      <PressArea
        aria-label={`${user.name}, edit profile`}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.identity}
      >
        <PersonAvatar person={user} size={56} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {user.name}
          </AppText>
          <Caption numberOfLines={1}>{user.email}</Caption>
        </View>
        <IconCircle icon="pencil-outline" tone="neutral" size={36} />
      </PressArea>
      <Divider />
      <AccountFacts user={user} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
