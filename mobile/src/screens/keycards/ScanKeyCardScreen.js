import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Button } from '../../components/Button';
import { CodeScanner } from '../../components/CodeScanner';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetContent } from '../../components/sheets/SheetContent';
import { useVerifyKeyCardMutation } from '../../features/keycards/keyCardApi';
import { ScanResult } from '../../features/keycards/ScanResult';
import { useAction } from '../../hooks/useAction';

export function ScanKeyCardScreen() {
  const [verifyKeyCard, { data: decision, reset: clearDecision }] = useVerifyKeyCardMutation();
  const [verifyScannedText, isVerifying] = useAction(async (scannedText) => {
    const { granted } = await verifyKeyCard(scannedText).unwrap();
    notificationAsync(granted ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  });

  return (
    <Screen title="Scan a key card" offlineHint="Reconnect to check a card">
      <CodeScanner
        hint="Point the camera at their key card"
        isPaused={isVerifying || Boolean(decision)}
        onScan={verifyScannedText}
      />
      {decision && (
        <Sheet isVisible onClose={clearDecision}>
          <SheetContent>
            <ScanResult decision={decision} />
            <Button label="Scan another" icon="qrcode-scan" variant="dark" onPress={clearDecision} />
          </SheetContent>
        </Sheet>
      )}
    </Screen>
  );
}
