import { PASS_CODE_LENGTH } from '@fanlight/contracts/visitors';
import { CodeScanner } from '../../components/CodeScanner';
import { Screen } from '../../components/layout/Screen';
import { announceFailure } from '../../components/toasts';
import { useLazyFindDeskVisitorByCodeQuery } from '../../features/visitors/visitorApi';
import { useAction } from '../../hooks/useAction';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';

export function ScanPassScreen() {
  const replaceScreen = useReplaceScreen();
  const [findVisitorByCode] = useLazyFindDeskVisitorByCodeQuery();
  const [openScannedPass, isSearching] = useAction(async (scannedText) => {
    if (scannedText.length !== PASS_CODE_LENGTH) {
      announceFailure('That is not a visitor pass.');
      return;
    }
    const visitor = await findVisitorByCode(scannedText).unwrap();
    if (!visitor) {
      announceFailure('No pass for today has that code.');
      return;
    }
    replaceScreen('VisitorPass', { id: visitor.id, isAtDesk: true });
  });

  return (
    <Screen title="Scan a pass" offlineHint="Reconnect to look up a pass">
      <CodeScanner
        hint="Point the camera at the visitor’s pass"
        isPaused={isSearching}
        onScan={openScannedPass}
      />
    </Screen>
  );
}
