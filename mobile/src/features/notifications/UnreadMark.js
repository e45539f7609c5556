import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';

/** Draws a dot on the corner of `children`. The row around it states "unread" in text or in its label. */
export function UnreadMark({ isUnread, children }) {
  return (
    <View>
      {children}
      {isUnread && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
