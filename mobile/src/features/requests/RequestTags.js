import { StyleSheet, View } from 'react-native';
import { StatusPill } from '../../components/StatusPill';

export function RequestTags({ request, children }) {
  return (
    <View style={styles.tags}>
      {request.priority === 'urgent' && <StatusPill label="Urgent" tone="danger" />}
      <StatusPill label={request.entryAllowed ? 'OK to enter' : 'Ask before entering'} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
