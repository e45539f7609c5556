import { useRef } from 'react';

/**
 * Scrolls to the end once the comment passed to `trackSentComment` is in `comments` and laid out.
 * Spread `scrollProps` on the screen's `ScrollContent`.
 */
export function useScrollToSentComment(comments = []) {
  const scrollViewRef = useRef(null);
  const sentCommentIdRef = useRef(null);

  function trackSentComment(comment) {
    sentCommentIdRef.current = comment.id;
  }

  function handleContentSizeChange() {
    if (comments.some((comment) => comment.id === sentCommentIdRef.current)) {
      sentCommentIdRef.current = null;
      scrollViewRef.current.scrollToEnd();
    }
  }

  return {
    trackSentComment,
    scrollProps: { ref: scrollViewRef, onContentSizeChange: handleContentSizeChange },
  };
}
