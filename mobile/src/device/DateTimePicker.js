import { getDayRange } from '@fanlight/contracts/buildingTime';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { subSeconds } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/sheets/Sheet';
import { SheetContent } from '../components/sheets/SheetContent';
import { colors } from '../styles/tokens';

function AndroidPicker({ mode, value, timeZone, minimumDate, maximumDate, onConfirm, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: timeZone,
      onValueChange(_event, date) {
        onClose();
        onConfirm(date);
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({ title, mode, value, timeZone, minimumDate, maximumDate, onConfirm, onClose }) {
  const [selectedDate, setSelectedDate] = useState(value);

  function confirmSelection() {
    onClose();
    onConfirm(selectedDate);
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <SheetContent>
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          // iOS clamps the time as well as the day, so the limits are widened to whole days, as on Android.
          minimumDate={minimumDate && getDayRange(minimumDate, timeZone).start}
          maximumDate={maximumDate && subSeconds(getDayRange(maximumDate, timeZone).end, 1)}
          timeZoneName={timeZone}
          accentColor={colors.primary}
          themeVariant="light"
          onValueChange={(_event, date) => setSelectedDate(date)}
          style={styles.picker}
        />
        <Button label="Done" onPress={confirmSelection} />
      </SheetContent>
    </Sheet>
  );
}

/** Open while mounted. It changes only the day (`mode="date"`) or the time of `value`, in `timeZone`. */
export const DateTimePicker = Platform.select({ android: AndroidPicker, ios: IosPicker });

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
