import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { ItemRow } from '../../components/ItemRow';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetContent } from '../../components/sheets/SheetContent';
import { spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/textFormat';
import { formatCancelPolicy } from './amenityLabels';

/** A row with the start of the rules, which opens all of them in a sheet. */
export function AmenityRules({ amenity }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <View style={styles.container}>
      <ItemRow
        icon="clipboard-text-outline"
        title="House rules"
        subtitle={amenity.rules.split('\n')[0] || 'Cancellation and booking limits'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="House rules" isVisible={isOpen} onClose={closeSheet}>
        <SheetContent>
          {amenity.rules !== '' && <AppText>{amenity.rules}</AppText>}
          <View>
            <Divider />
            <ItemRow
              icon="calendar-remove-outline"
              title="Cancelling"
              subtitle={formatCancelPolicy(amenity)}
              isExpanded
            />
            <Divider />
            <ItemRow
              icon="calendar-multiple"
              title={`${formatCount(amenity.maxActivePerUser, 'booking')} at a time`}
              subtitle={`Up to ${formatCount(amenity.maxAdvanceDays, 'day')} ahead`}
              isExpanded
            />
          </View>
          <Button label="Got it" variant="neutral" onPress={closeSheet} />
        </SheetContent>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -spacing.md },
});
