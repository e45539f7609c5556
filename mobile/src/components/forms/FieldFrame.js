import { StyleSheet, View } from 'react-native';
import { tones } from '../../styles/tokens';
import { AppText, Caption } from '../AppText';
import { useInvalidFieldRegistration } from './invalidFieldScrolling';

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, isOptional = false, hint, error, style, children }) {
  const fieldRef = useInvalidFieldRegistration(Boolean(error?.message));
  return (
    <View ref={fieldRef} collapsable={false} style={[styles.frame, style]}>
      {label && (
        <AppText variant="bodyStrong">
          {label}
          {isOptional && <Caption> (optional)</Caption>}
        </AppText>
      )}
      {children}
      {error?.message ? (
        <Caption role="alert" color={tones.danger.text}>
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
