import { RowGroup } from '../../components/RowGroup';
import { useBuilding } from '../../hooks/useAppContext';
import { formatDayAndTime } from '../../utils/timeFormat';
import { CommentRow, NoCommentsRow } from '../comments/CommentRows';

export function RequestComments({ comments }) {
  const { timeZone } = useBuilding();
  return (
    <RowGroup>
      {comments.length === 0 && <NoCommentsRow hint="Ask a question or add a detail below." />}
      {comments.map((comment) => (
        <CommentRow
          key={comment.id}
          comment={comment}
          timeText={formatDayAndTime(comment.createdAt, timeZone)}
        />
      ))}
    </RowGroup>
  );
}
