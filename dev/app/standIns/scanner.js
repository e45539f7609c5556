import { TextBox } from '@fanlight/mobile/src/components/forms/TextBox';
import { spacing } from '@fanlight/mobile/src/styles/tokens';
import { StyleSheet, View } from 'react-native';
import { hasPreviewFlag } from './previewFlags';

/** Takes the text that a camera would read from a QR code. */
function CameraPreview({ onScan }) {
  return (
    <View style={styles.input}>
      <TextBox
        aria-label="Scanned text"
        placeholder="No camera here: paste a code, press Enter"
        onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
      />
    </View>
  );
}

async function hasPermission() {
  return !hasPreviewFlag('cameraDenied');
}

export const scanner = { hasPermission, requestPermission: hasPermission, CameraPreview };

const styles = StyleSheet.create({
  input: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg },
});
