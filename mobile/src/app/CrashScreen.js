import { CloudArtwork } from '../components/artwork/CloudArtwork';
import { EmptyState } from '../components/states/EmptyState';

export function CrashScreen({ resetError }) {
  return (
    <EmptyState
      artwork={<CloudArtwork />}
      title="Something went wrong"
      hint="Fanlight ran into a problem on this screen."
      action={{ label: 'Start again', icon: 'refresh', onPress: resetError }}
    />
  );
}
