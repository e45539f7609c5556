import { useCallback } from 'react';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { Notice } from '../../components/Notice';
import { chargeApi } from '../../features/payments/chargeApi';
import { ChargeRow } from '../../features/payments/ChargeRow';
import { ReceiptArtwork } from '../../features/payments/ReceiptArtwork';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { formatDayLabel, formatInZone } from '../../utils/timeFormat';

export function ChargesScreen() {
  const { timeZone } = useBuilding();
  const list = useCachedList(chargeApi.endpoints.listCharges);
  const getSectionTitle = useCallback(
    (entry) => formatInZone(entry.createdAt, timeZone, 'MMMM yyyy'),
    [timeZone],
  );
  const renderEntry = useCallback(
    (entry) => (
      <ChargeRow entry={entry} title={entry.description} detail={formatDayLabel(entry.createdAt, timeZone)} />
    ),
    [timeZone],
  );

  return (
    <Screen title="My charges">
      <PagedList
        list={list}
        renderItem={renderEntry}
        getSectionTitle={getSectionTitle}
        header={
          list.items?.length > 0 && (
            <Notice message="Amenity fees go on your unit’s account, and management bills them." />
          )
        }
        empty={{
          artwork: <ReceiptArtwork />,
          title: 'No charges',
          hint: 'Amenity fees and refunds will show here.',
        }}
      />
    </Screen>
  );
}
