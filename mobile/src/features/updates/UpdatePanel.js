import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ItemRow } from '../../components/ItemRow';
import { Panel } from '../../components/Panel';
import { Photo } from '../../components/photos/Photo';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing, tones } from '../../styles/tokens';
import { UpdateIcon } from './UpdateIcon';
import { formatUpdateDetails, URGENT_PILL } from './updateLabels';

/** An update in the list, with the start of its text. */
export function UpdatePanel({ update, onPress }) {
  const { timeZone } = useBuilding();
  return (
    <Panel onPress={onPress} style={styles.panel}>
      <View>
        <ItemRow
          leading={<UpdateIcon update={update} />}
          title={update.title}
          subtitle={formatUpdateDetails(update, timeZone)}
          status={update.isPinned && URGENT_PILL}
        />
        <AppText color={tones.neutral.text} numberOfLines={2}>
          {update.body.replace(/\s+/g, ' ')}
        </AppText>
      </View>
      {update.thumbnailUrl && <Photo url={update.thumbnailUrl} style={styles.photo} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xs },
  photo: { aspectRatio: 2.2, borderRadius: radii.control, backgroundColor: colors.primaryTint },
});
