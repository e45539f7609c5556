import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { moderationApi } from '../../features/moderation/moderationApi';
import { ReviewArtwork } from '../../features/moderation/ReviewArtwork';
import { ReviewPanel } from '../../features/moderation/ReviewPanel';
import { useCachedList } from '../../hooks/useCachedQuery';

function renderTarget(target) {
  return <ReviewPanel key={target.id} target={target} />;
}

function getSectionTitle(target) {
  return target.hidden ? 'Hidden until you decide' : 'Still visible';
}

export function ReviewQueueScreen() {
  const list = useCachedList(moderationApi.endpoints.listReviewQueue);
  return (
    <Screen title="Reports">
      <PagedList
        list={list}
        layout="cards"
        renderItem={renderTarget}
        getSectionTitle={getSectionTitle}
        empty={{
          artwork: <ReviewArtwork />,
          title: 'Nothing to review',
          hint: 'Reported posts and listings will appear here.',
        }}
      />
    </Screen>
  );
}
