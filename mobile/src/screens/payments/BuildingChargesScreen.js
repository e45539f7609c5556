import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { chargeApi, useExportChargesMutation } from '../../features/payments/chargeApi';
import { ChargeRow } from '../../features/payments/ChargeRow';
import { MonthStepper } from '../../features/payments/MonthStepper';
import { MonthTotals } from '../../features/payments/MonthTotals';
import { ReceiptArtwork } from '../../features/payments/ReceiptArtwork';
import { useAction } from '../../hooks/useAction';
import { useBuilding, useDeviceAdapters } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { joinDetails } from '../../utils/textFormat';
import { formatDayLabel, formatInZone } from '../../utils/timeFormat';

function renderEntry(entry) {
  return (
    <ChargeRow
      entry={entry}
      title={joinDetails(entry.payerName, entry.unitLabel)}
      detail={entry.description}
    />
  );
}

export function BuildingChargesScreen() {
  const { timeZone } = useBuilding();
  const { sharing } = useDeviceAdapters();
  const [currentMonth] = useState(() => formatInZone(new Date(), timeZone, 'yyyy-MM'));
  const [selectedMonth, setSelectedMonth] = useState(currentMonth);
  const list = useCachedList(chargeApi.endpoints.listBuildingCharges, { month: selectedMonth });
  const getSectionTitle = useCallback((entry) => formatDayLabel(entry.createdAt, timeZone), [timeZone]);
  const [exportCharges] = useExportChargesMutation();
  const [shareExport, isExporting] = useAction(async () => {
    const file = await exportCharges({ month: selectedMonth }).unwrap();
    await sharing.shareTextFile(file);
  });
  const hasEntries = list.items?.length > 0;

  return (
    <Screen
      title="Amenity charges"
      headerContent={
        <MonthStepper value={selectedMonth} lastMonth={currentMonth} onChange={setSelectedMonth} />
      }
      footer={
        hasEntries && (
          <Button label="Export CSV" icon="export-variant" isBusy={isExporting} onPress={shareExport} />
        )
      }
    >
      <PagedList
        key={selectedMonth}
        list={list}
        renderItem={renderEntry}
        getSectionTitle={getSectionTitle}
        header={hasEntries && <MonthTotals totals={list.firstPage.totals} />}
        empty={{
          artwork: <ReceiptArtwork />,
          title: 'Nothing to bill',
          hint: 'There are no fees or refunds in this month.',
        }}
      />
    </Screen>
  );
}
