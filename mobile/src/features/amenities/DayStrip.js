import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { getZonedInstant, listCalendarDates } from '@fanlight/contracts/calendarDates';
import { format, parseISO } from 'date-fns';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../components/AppText';
import { SectionHeading } from '../../components/SectionHeading';
import { useBuilding, useDeviceAdapters } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { OptionTile } from './OptionTile';

const TILE_WIDTH = 56;

function DayTile({ date, isToday, isClosed, isSelected, ...tileProps }) {
  const localDate = parseISO(date);
  const dayName = isToday ? 'Today' : format(localDate, 'EEE');
  const unselectedVariant = isClosed ? 'muted' : 'plain';
  return (
    <OptionTile
      title={format(localDate, 'd')}
      caption={isClosed ? 'Closed' : dayName}
      aria-label={`${format(localDate, 'EEEE, MMMM d')}${isClosed ? ', closed' : ''}`}
      variant={isSelected ? 'selected' : unselectedVariant}
      {...tileProps}
    />
  );
}

/** A month heading, "Pick a date" and a scrolling row of days. Every date is a `YYYY-MM-DD` string. */
export function DayStrip({ firstDate, lastDate, today, value, onChange, isDateClosed }) {
  const { DateTimePicker } = useDeviceAdapters();
  const { timeZone } = useBuilding();
  const { fontScale } = useWindowDimensions();
  const listRef = useRef(null);
  const dates = useMemo(() => listCalendarDates(firstDate, lastDate), [firstDate, lastDate]);
  const tileWidth = TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const cellWidth = tileWidth + spacing.sm;
  // Leaves the previous day in view.
  const getScrollIndex = (date) => Math.max(0, dates.indexOf(date) - 1);
  const getNoon = (date) => getZonedInstant(date, '12:00', timeZone);
  const [initialScrollIndex] = useState(() => getScrollIndex(value));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectPickedDate(instant) {
    const date = getCalendarDate(instant, timeZone);
    onChange(date);
    listRef.current.scrollToIndex({ index: getScrollIndex(date), animated: false });
  }

  return (
    <View style={styles.container}>
      <SectionHeading
        title={format(parseISO(value), value.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : 'MMMM yyyy')}
        action={{ label: 'Pick a date', onPress: () => setIsPickerOpen(true) }}
      />
      <FlatList
        ref={listRef}
        horizontal
        data={dates}
        keyExtractor={(date) => date}
        getItemLayout={(_dates, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        initialScrollIndex={initialScrollIndex}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: date }) => (
          <DayTile
            date={date}
            isToday={date === today}
            isClosed={isDateClosed?.(date)}
            isSelected={date === value}
            onPress={() => onChange(date)}
            style={[styles.tile, { width: tileWidth }]}
          />
        )}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Pick a date"
          mode="date"
          value={getNoon(value)}
          timeZone={timeZone}
          minimumDate={getNoon(firstDate)}
          maximumDate={getNoon(lastDate)}
          onConfirm={selectPickedDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  listContent: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  tile: { marginRight: spacing.sm },
});
