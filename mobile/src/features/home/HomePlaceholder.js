import { StyleSheet, View } from 'react-native';
import { NO_CONNECTION_ERROR } from '../../api/apiError';
import { CloudArtwork } from '../../components/artwork/CloudArtwork';
import { EmptyState } from '../../components/states/EmptyState';
import { Skeleton } from '../../components/states/Skeleton';
import { spacing } from '../../styles/tokens';

/** The loading or error state below the shortcuts. `MissingDataState` scrolls, so it cannot sit inside Home. */
export function HomePlaceholder({ query }) {
  if (!query.error) {
    return (
      <View style={styles.skeleton}>
        <Skeleton layout="rows" />
      </View>
    );
  }
  return (
    <EmptyState
      artwork={<CloudArtwork />}
      title="We could not load your day"
      hint={
        query.error.code === NO_CONNECTION_ERROR.code
          ? 'It will load when you are back online.'
          : query.error.message
      }
      action={{ label: 'Try again', icon: 'refresh', isBusy: query.isFetching, onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the screen margin that Skeleton adds.
  skeleton: { flexGrow: 1, minHeight: 300, margin: -spacing.lg },
});
