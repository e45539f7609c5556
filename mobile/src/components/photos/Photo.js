import { Image } from 'expo-image';
import { useServices } from '../../hooks/useAppContext';

const FADE_DURATION_MS = 150;

/** Shows a signed photo URL from the API, or a local file URI. Without `label` it is decorative. */
export function Photo({ url, label = '', ...imageProps }) {
  const { apiUrl } = useServices();
  // The signature changes daily. Caching by path keeps a photo available offline after its URL expires.
  const [path] = url.split('?');
  const source = url.startsWith('/') ? { uri: `${apiUrl}${url}`, cacheKey: path } : { uri: url };
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessibilityLabel={label}
      contentFit="cover"
      transition={FADE_DURATION_MS}
      {...imageProps}
    />
  );
}
