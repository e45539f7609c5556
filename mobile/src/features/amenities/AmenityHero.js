import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { useBuilding } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { formatCost } from '../../utils/moneyFormat';
import { joinDetails } from '../../utils/textFormat';
import { ScenePicture } from '../scenes/ScenePicture';
import { formatSchedule } from './amenityLabels';
import { AmenityRules } from './AmenityRules';

/** A HeroScreen that opens with the picture, name, hours and rules of `amenity`. */
export function AmenityHero({ amenity, children, ...screenProps }) {
  const { currency } = useBuilding();
  return (
    <HeroScreen
      title={amenity.name}
      hero={
        <ScenePicture scene={amenity.scene} imageUrl={amenity.imageUrl} style={StyleSheet.absoluteFill} />
      }
      {...screenProps}
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="display">
          {amenity.name}
        </AppText>
        <Caption>{joinDetails(formatSchedule(amenity), formatCost(amenity.feeCents, currency))}</Caption>
      </View>
      <AmenityRules amenity={amenity} />
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
