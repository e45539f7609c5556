import { GreetingBand } from '../../features/home/GreetingBand';
import { homeApi } from '../../features/home/homeApi';
import { HomeFrame } from '../../features/home/HomeFrame';
import { ShortcutPanel } from '../../features/home/ShortcutPanel';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';

export function HomeTabScreen() {
  const user = useCurrentUser();
  const query = useCachedQuery(homeApi.endpoints.getHome);
  return (
    <HomeFrame
      band={<GreetingBand user={user} unreadCount={query.data?.unreadNotificationCount} />}
      onRefresh={query.refetch}
    >
      <ShortcutPanel user={user} />
    </HomeFrame>
  );
}
