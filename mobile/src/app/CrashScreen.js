import { useEffect } from 'react';
import { baseApi, CACHE_TAGS } from '../api/baseApi';
import { CloudArtwork } from '../components/artwork/CloudArtwork';
import { EmptyState } from '../components/states/EmptyState';
import { useServices } from '../hooks/useAppContext';

export function CrashScreen({ resetError }) {
  const { snapshotCache, store } = useServices();

  // Cached data that caused the crash would cause it again after every restart.
  useEffect(() => {
    snapshotCache.deleteAllSnapshots();
    store.dispatch(baseApi.util.invalidateTags(CACHE_TAGS));
  }, [snapshotCache, store]);

  return (
    <EmptyState
      artwork={<CloudArtwork />}
      title="Something went wrong"
      hint="Fanlight ran into a problem on this screen."
      action={{ label: 'Start again', icon: 'refresh', onPress: resetError }}
    />
  );
}
