import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressArea } from '../../components/PressArea';
import { useAction } from '../../hooks/useAction';
import { colors, sizes, spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/textFormat';
import { patchPostLiked, useSetPostLikedMutation } from './postApi';

function useToggleLike(post) {
  const dispatch = useDispatch();
  const [setPostLiked] = useSetPostLikedMutation();

  return useAction(async () => {
    const isLiked = !post.isLiked;
    selectionAsync();
    dispatch(patchPostLiked(post.id, isLiked));
    try {
      await setPostLiked({ id: post.id, isLiked }).unwrap();
      // A refetch that was in flight can have overwritten the first patch.
      dispatch(patchPostLiked(post.id, isLiked));
    } catch (error) {
      dispatch(patchPostLiked(post.id, !isLiked));
      throw error;
    }
  });
}

function ActionCounter({ icon, iconColor = colors.secondaryText, text, ...pressProps }) {
  return (
    <PressArea style={styles.counter} {...pressProps}>
      <Icon name={icon} color={iconColor} />
      <AppText variant="captionStrong" color={colors.secondaryText}>
        {text}
      </AppText>
    </PressArea>
  );
}

/** The like button and, with `onOpenComments`, the comment count. */
export function PostActions({ post, onOpenComments }) {
  const [toggleLike] = useToggleLike(post);
  const { isLiked, likeCount, commentCount } = post;

  return (
    <View style={styles.row}>
      <ActionCounter
        icon={isLiked ? 'heart' : 'heart-outline'}
        iconColor={isLiked ? colors.brand : undefined}
        text={likeCount > 0 ? likeCount : 'Like'}
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        onPress={toggleLike}
      />
      {onOpenComments && (
        <ActionCounter
          icon="comment-outline"
          text={commentCount > 0 ? commentCount : 'Comment'}
          aria-label={`Comment, ${formatCount(commentCount, 'comment')}`}
          onPress={onOpenComments}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the touch targets without making the card taller.
  row: { flexDirection: 'row', gap: spacing.xs, marginVertical: -10, marginLeft: -spacing.sm },
  counter: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
