import { isManager } from '@fanlight/contracts/roles';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CallDeskButton } from '../../components/CallDeskButton';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { StatusPill } from '../../components/StatusPill';
import { Byline } from '../../features/people/Byline';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { updateApi, useMarkUpdateReadMutation } from '../../features/updates/updateApi';
import { UpdateHero } from '../../features/updates/UpdateHero';
import { URGENT_PILL } from '../../features/updates/updateLabels';
import { UpdateManagerTools } from '../../features/updates/UpdateManagerTools';
import { useBuilding, useIsOffline } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatDayAndTime } from '../../utils/timeFormat';

const HERO_HEIGHT = 206;

function useReadReceipt(update) {
  const [markUpdateRead] = useMarkUpdateReadMutation();
  const isOffline = useIsOffline();
  const unreadId = update && !update.isRead ? update.id : null;
  useEffect(() => {
    if (unreadId && !isOffline) {
      markUpdateRead(unreadId);
    }
  }, [unreadId, isOffline, markUpdateRead]);
}

function EditUpdateButton({ update }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Edit update"
      icon="pencil-outline"
      onPress={() => navigation.navigate('UpdateForm', { update })}
    />
  );
}

export function UpdateScreen({ route }) {
  const canManage = isManager(useCurrentUser());
  const { timeZone, deskPhone } = useBuilding();
  const query = useCachedQuery(updateApi.endpoints.getUpdate, route.params.id);
  useReadReceipt(query.data);

  return (
    <QueryScreen title="Update" query={query}>
      {(update) => (
        <HeroScreen
          title={update.title}
          hero={<UpdateHero update={update} />}
          heroHeight={HERO_HEIGHT}
          onRefresh={query.refetch}
          footer={
            canManage ? (
              <EditUpdateButton update={update} />
            ) : (
              deskPhone && <CallDeskButton deskPhone={deskPhone} label="Questions? Call the desk" />
            )
          }
        >
          {update.urgent && <StatusPill {...URGENT_PILL} icon="alert-outline" style={styles.pill} />}
          <AppText role="heading" variant="display">
            {update.title}
          </AppText>
          <Byline
            person={update.author}
            detail={joinDetails(formatDayAndTime(update.createdAt, timeZone), update.editedAt && 'Edited')}
          />
          <AppText selectable style={styles.body}>
            {update.body}
          </AppText>
          {canManage && <UpdateManagerTools update={update} />}
        </HeroScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
  body: { marginVertical: spacing.xs, fontSize: 16, lineHeight: 25 },
});
