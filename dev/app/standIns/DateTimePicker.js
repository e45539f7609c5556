import { tz } from '@date-fns/tz';
import { Button } from '@fanlight/mobile/src/components/Button';
import { Sheet } from '@fanlight/mobile/src/components/sheets/Sheet';
import { SheetContent } from '@fanlight/mobile/src/components/sheets/SheetContent';
import { colors, fonts, radii, spacing } from '@fanlight/mobile/src/styles/tokens';
import { formatInZone } from '@fanlight/mobile/src/utils/timeFormat';
import { parseISO } from 'date-fns';
import { useState } from 'react';

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.control,
  font: `17px ${fonts.regular}`,
};

export function DateTimePicker({ title, mode, value, timeZone, onConfirm, onClose }) {
  const [parts, setParts] = useState({
    date: formatInZone(value, timeZone, 'yyyy-MM-dd'),
    time: formatInZone(value, timeZone, 'HH:mm'),
  });

  function confirmSelection() {
    onClose();
    onConfirm(new Date(parseISO(`${parts.date}T${parts.time}`, { in: tz(timeZone) }).getTime()));
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <SheetContent>
        <input
          type={mode}
          aria-label={`New ${mode}`}
          value={parts[mode]}
          onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
          style={INPUT_STYLE}
        />
        <Button label="Done" disabled={!parts[mode]} onPress={confirmSelection} />
      </SheetContent>
    </Sheet>
  );
}
