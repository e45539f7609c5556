import { StyleSheet, View } from 'react-native';
import { ItemRow } from '../../components/ItemRow';
import { spacing } from '../../styles/tokens';
import { REQUEST_CATEGORY_LABELS, REQUEST_STATUS_PILLS } from './requestLabels';

/** The first line of a request's Panel. The title defaults to the category. */
export function RequestHeading({ request, title, subtitle }) {
  const { label, icon } = REQUEST_CATEGORY_LABELS[request.category];
  return (
    <View style={styles.heading}>
      <ItemRow
        icon={icon}
        title={title ?? label}
        subtitle={subtitle}
        status={REQUEST_STATUS_PILLS[request.status]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's padding, which the Panel already provides.
  heading: { marginVertical: -spacing.md },
});
