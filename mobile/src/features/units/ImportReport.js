import { useState } from 'react';
import { Caption } from '../../components/AppText';
import { FilterPills } from '../../components/FilterPills';
import { ItemRow } from '../../components/ItemRow';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { RowGroup } from '../../components/RowGroup';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { formatUnit } from '../people/peopleLabels';

function describeReport({ newCount, errorCount }) {
  if (errorCount > 0) {
    const rowsText = formatCount(errorCount, 'row');
    return { tone: 'danger', message: `Fix ${rowsText} in your spreadsheet, then choose the file again.` };
  }
  if (newCount === 0) {
    return { tone: 'info', message: 'Every unit in this file is already in your building.' };
  }
  return { tone: 'success', message: `Ready to add ${formatCount(newCount, 'unit')}.` };
}

function renderUnit({ row, label, floor }, iconProps) {
  const subtitle = joinDetails(`Floor ${floor}`, `Row ${row}`);
  return <ItemRow key={row} title={formatUnit(label)} subtitle={subtitle} {...iconProps} />;
}

function renderError({ row, message }) {
  return (
    <ItemRow
      key={row}
      icon="alert-circle-outline"
      tone="danger"
      title={`Row ${row}`}
      subtitle={message}
      isExpanded
    />
  );
}

/** Returns the groups that have rows, the most urgent first. */
function listGroups(report) {
  const groups = [
    { value: 'errors', label: 'Errors', count: report.errorCount, rows: report.errors.map(renderError) },
    {
      value: 'new',
      label: 'New',
      count: report.newCount,
      rows: report.newUnits.map((unit) => renderUnit(unit, { icon: 'plus', tone: 'success' })),
    },
    {
      value: 'existing',
      label: 'Already here',
      count: report.existingCount,
      rows: report.existingUnits.map((unit) => renderUnit(unit, { icon: 'check', tone: 'neutral' })),
    },
  ];
  return groups.filter((group) => group.count > 0);
}

/** The preview of an import: its new units, those already present and its errors by row. */
export function ImportReport({ report }) {
  const [selectedValue, setSelectedValue] = useState(null);
  const groups = listGroups(report);
  const { value, count, rows } = groups.find((group) => group.value === selectedValue) ?? groups[0];

  return (
    <>
      <Panel>
        <Notice {...describeReport(report)} />
        <FilterPills options={groups} value={value} onChange={setSelectedValue} />
      </Panel>
      <RowGroup>{rows}</RowGroup>
      {count > rows.length && <Caption align="center">And {count - rows.length} more</Caption>}
    </>
  );
}
