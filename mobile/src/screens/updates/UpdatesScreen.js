import { isManager } from '@fanlight/contracts/roles';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { AlertsDeniedNotice } from '../../features/notifications/AlertsDeniedNotice';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { updateApi } from '../../features/updates/updateApi';
import { MegaphoneArtwork } from '../../features/updates/UpdateArtwork';
import { UpdatePanel } from '../../features/updates/UpdatePanel';
import { useCachedList } from '../../hooks/useCachedQuery';
import { spacing } from '../../styles/tokens';

function getSectionTitle(update) {
  return update.isPinned ? 'Pinned' : 'Latest';
}

export function UpdatesScreen({ navigation }) {
  const canPost = isManager(useCurrentUser());
  const list = useCachedList(updateApi.endpoints.listUpdates);
  const renderUpdate = useCallback(
    (update) => (
      <UpdatePanel update={update} onPress={() => navigation.navigate('Update', { id: update.id })} />
    ),
    [navigation],
  );
  const postAction = { label: 'Post update', icon: 'plus', onPress: () => navigation.navigate('UpdateForm') };

  return (
    <Screen title="Updates" footer={canPost && list.items?.length > 0 && <Button {...postAction} />}>
      <AlertsDeniedNotice style={styles.banner} />
      <PagedList
        list={list}
        layout="cards"
        renderItem={renderUpdate}
        getSectionTitle={getSectionTitle}
        empty={{
          artwork: <MegaphoneArtwork />,
          title: 'No updates yet',
          hint: canPost ? 'Tell the whole building at once.' : 'News from management will appear here.',
          action: canPost && postAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: 0 },
});
