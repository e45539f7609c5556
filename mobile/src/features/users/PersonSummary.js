import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { callPhoneNumber, startEmail } from '../../components/links';
import { Panel } from '../../components/Panel';
import { PersonAvatar } from '../../components/PersonAvatar';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../styles/tokens';
import { AccountFacts } from '../accounts/AccountFacts';
import { getAccountPill } from './userLabels';

function ContactButton(buttonProps) {
  return <Button isCompact variant="tinted" style={styles.button} {...buttonProps} />;
}

export function PersonSummary({ user }) {
  const pill = getAccountPill(user);
  return (
    <Panel style={styles.card}>
      <View style={styles.identity}>
        <PersonAvatar person={user} size={56} />
        <View style={styles.text}>
          <AppText variant="heading">{user.name}</AppText>
          <Caption selectable>{user.email}</Caption>
          {user.phone && <Caption selectable>{user.phone}</Caption>}
          {pill && <StatusPill {...pill} style={styles.pill} />}
        </View>
      </View>
      <View style={styles.buttons}>
        {user.phone && (
          <ContactButton label="Call" icon="phone-outline" onPress={() => callPhoneNumber(user.phone)} />
        )}
        <ContactButton label="Email" icon="email-outline" onPress={() => startEmail(user.email)} />
      </View>
      <Divider />
      <AccountFacts user={user} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  pill: { alignSelf: 'flex-start', marginTop: 6 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
