import { AppText } from '../../components/AppText';
import { ItemRow } from '../../components/ItemRow';
import { Panel } from '../../components/Panel';
import { RowGroup } from '../../components/RowGroup';
import { useBuilding } from '../../hooks/useAppContext';
import { formatDayAndTime } from '../../utils/timeFormat';
import { Byline } from '../people/Byline';

export function RequestComments({ comments }) {
  const { timeZone } = useBuilding();
  if (comments.length === 0) {
    return (
      <RowGroup>
        <ItemRow
          icon="comment-text-outline"
          tone="neutral"
          title="No comments yet"
          subtitle="Ask a question or add a detail below."
        />
      </RowGroup>
    );
  }
  return comments.map((comment) => (
    <Panel key={comment.id}>
      <Byline person={comment.author} detail={formatDayAndTime(comment.createdAt, timeZone)} />
      <AppText selectable>{comment.text}</AppText>
    </Panel>
  ));
}
