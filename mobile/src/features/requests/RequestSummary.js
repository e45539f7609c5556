import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatDayLabel } from '../../utils/timeFormat';
import { formatUnit } from '../people/peopleLabels';
import { RequestHeading } from './RequestHeading';
import { RequestTags } from './RequestTags';

export function RequestSummary({ request }) {
  const { timeZone } = useBuilding();
  return (
    <Panel>
      <RequestHeading
        request={request}
        subtitle={joinDetails(formatUnit(request.unitLabel), formatDayLabel(request.createdAt, timeZone))}
      />
      <AppText selectable>{request.description}</AppText>
      <RequestTags request={request} />
      <PhotoGrid thumbnailUrls={request.thumbnailUrls} urls={request.photoUrls} />
    </Panel>
  );
}
