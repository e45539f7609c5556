import { Notice } from '../../components/Notice';

/** For the author of a hidden post or listing, and for managers. No one else can see it. */
export function UnderReviewNotice() {
  return <Notice tone="warning" icon="eye-off-outline" message="Under review and hidden from neighbors" />;
}
