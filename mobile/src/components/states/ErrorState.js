import { isUnavailableRecordError, NO_CONNECTION_ERROR } from '../../api/apiError';
import { CloudArtwork } from '../artwork/CloudArtwork';
import { SearchArtwork } from '../artwork/SearchArtwork';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from './EmptyState';

function describeError(error, retryAction) {
  if (isUnavailableRecordError(error)) {
    return { artwork: <SearchArtwork />, title: 'We could not open this', hint: error.message };
  }
  if (error.code === NO_CONNECTION_ERROR.code) {
    const hint = 'This will load when you are back online.';
    return { artwork: <CloudArtwork />, title: 'No connection', hint, action: retryAction };
  }
  return {
    artwork: <CloudArtwork />,
    title: 'We could not load this',
    hint: error.message,
    action: retryAction,
  };
}

export function ErrorState({ error, onRetry, isRetrying }) {
  const retryAction = { label: 'Try again', icon: 'refresh', isBusy: isRetrying, onPress: onRetry };
  return (
    <ScrollContent>
      <EmptyState {...describeError(error, retryAction)} />
    </ScrollContent>
  );
}
