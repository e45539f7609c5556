import { StyleSheet, View } from 'react-native';
import { tones } from '../../styles/tokens';
import { AppText, Caption } from '../AppText';

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, isOptional = false, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {label && (
        <AppText variant="bodyStrong">
          {label}
          {isOptional && <Caption> (optional)</Caption>}
        </AppText>
      )}
      {children}
      {error?.message ? (
        <Caption role="alert" aria-live="polite" color={tones.danger.text}>
          {error.message}
        </Caption>
      ) : (
        Boolean(hint) && <Caption>{hint}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
