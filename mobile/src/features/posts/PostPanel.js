import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { PressArea } from '../../components/PressArea';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { formatAge } from '../../utils/timeFormat';
import { UnderReviewNotice } from '../moderation/UnderReviewNotice';
import { Byline } from '../people/Byline';
import { PostActions } from './PostActions';
import { PostMenu } from './PostMenu';

const MAX_PREVIEW_LENGTH = 300;
const MAX_PREVIEW_LINE_COUNT = 5;

/** Truncation depends on the text alone, so a recycled cell needs no measuring pass. */
function PostPreview({ text, onOpen }) {
  const isTruncated = text.length > MAX_PREVIEW_LENGTH || text.split('\n').length > MAX_PREVIEW_LINE_COUNT;
  return (
    <PressArea accessibilityHint="Opens the post" onPress={onOpen} style={styles.preview}>
      <AppText numberOfLines={isTruncated ? MAX_PREVIEW_LINE_COUNT : undefined}>{text}</AppText>
      {isTruncated && (
        <AppText variant="control" color={colors.primary}>
          Read more
        </AppText>
      )}
    </PressArea>
  );
}

function PostText({ text, onOpen }) {
  if (text === '') {
    return null;
  }
  return onOpen ? <PostPreview text={text} onOpen={onOpen} /> : <AppText selectable>{text}</AppText>;
}

/** With `onOpen` it is the feed's preview of the post. The keys reset a pending action when a cell is recycled. */
export function PostPanel({ post, onOpen, onUnavailable }) {
  const { timeZone } = useBuilding();
  return (
    <Panel>
      <Byline
        person={post.author}
        detail={formatAge(post.createdAt, timeZone)}
        action={<PostMenu key={post.id} post={post} onUnavailable={onUnavailable} />}
      />
      {post.hidden && <UnderReviewNotice />}
      <PostText text={post.text} onOpen={onOpen} />
      <PhotoGrid thumbnailUrls={post.thumbnailUrls} urls={post.imageUrls} />
      <PostActions key={post.id} post={post} onOpenComments={onOpen} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs },
});
