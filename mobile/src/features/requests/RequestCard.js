import { isClosedStatus } from '@fanlight/contracts/requests';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Photo } from '../../components/photos/Photo';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatAge, formatDayAndTime } from '../../utils/timeFormat';
import { OutboxStatus } from '../outbox/OutboxStatus';
import { useCurrentUser } from '../session/sessionSlice';
import { RequestHeading } from './RequestHeading';
import { REQUEST_CATEGORY_LABELS } from './requestLabels';
import { RequestTags } from './RequestTags';
import { isUnsentRequest } from './useRequestList';

function RequestExcerpt({ description, photoUrl }) {
  return (
    <View style={styles.excerpt}>
      <AppText numberOfLines={3} style={styles.description}>
        {description}
      </AppText>
      {photoUrl && <Photo url={photoUrl} style={styles.thumbnail} />}
    </View>
  );
}

function AssigneeLabel({ assignee }) {
  return (
    <View style={styles.assignee}>
      {assignee && <PersonAvatar person={assignee} size={24} />}
      <Caption numberOfLines={1} style={styles.assigneeName}>
        {assignee?.name ?? 'Not assigned'}
      </Caption>
    </View>
  );
}

function RequestCard({ request }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { timeZone } = useBuilding();
  const categoryLabel = REQUEST_CATEGORY_LABELS[request.category].label;

  return (
    <Panel onPress={() => navigation.navigate('Request', { id: request.id })}>
      <RequestHeading
        request={request}
        title={joinDetails(categoryLabel, hasStaffAccess(user) && request.unitLabel)}
        subtitle={joinDetails(`#${request.number}`, formatAge(request.createdAt, timeZone))}
      />
      <RequestExcerpt description={request.description} photoUrl={request.thumbnailUrls[0]} />
      {!isClosedStatus(request.status) && (
        <RequestTags request={request}>
          <AssigneeLabel assignee={request.assignee} />
        </RequestTags>
      )}
    </Panel>
  );
}

function UnsentRequestCard({ item }) {
  const { timeZone } = useBuilding();
  return (
    <Panel>
      <RequestHeading request={item.payload} subtitle={formatDayAndTime(item.createdAt, timeZone)} />
      <RequestExcerpt description={item.payload.description} photoUrl={item.photoUris[0]} />
      <OutboxStatus item={item} />
    </Panel>
  );
}

/** The `renderItem` of a `useRequestList` list. */
export function renderRequestCard(item) {
  return isUnsentRequest(item) ? <UnsentRequestCard item={item} /> : <RequestCard request={item} />;
}

const styles = StyleSheet.create({
  excerpt: { flexDirection: 'row', gap: spacing.md },
  description: { flex: 1 },
  thumbnail: { width: 60, height: 60, borderRadius: radii.control, backgroundColor: colors.primaryTint },
  assignee: { maxWidth: '100%', marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 6 },
  assigneeName: { flexShrink: 1 },
});
