import { Platform } from 'react-native';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useBuilding, useDeviceAdapters } from '../../hooks/useAppContext';
import { colors } from '../../styles/tokens';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { KeyCardFace } from './KeyCardFace';
import { KeyCardMessage } from './KeyCardMessage';
import { RotatingCode } from './RotatingCode';
import { useKeyCardLock } from './useKeyCardLock';
import { NFC_PROMPT, useNfcSession } from './useNfcSession';

const SCREEN_LOCK_INSTRUCTIONS =
  Platform.OS === 'android'
    ? 'In Settings, open Security and choose a screen lock.'
    : 'In Settings, open Face ID & Passcode and turn on a passcode.';

function UnlockedKeyCard({ credential }) {
  const { timeZone } = useBuilding();
  const { isSupported, isWaiting, startSession, cancelSession } = useNfcSession(credential);
  const modeButtonProps = isWaiting
    ? { label: 'Show code instead', icon: 'qrcode', onPress: cancelSession }
    : { label: 'Hold near reader', icon: 'contactless-payment', onPress: startSession };

  return (
    <>
      <KeyCardFace state="active">
        {isWaiting ? (
          <KeyCardMessage icon="cellphone-nfc" title="Ready for the reader" hint={NFC_PROMPT} />
        ) : (
          <RotatingCode credential={credential} />
        )}
      </KeyCardFace>
      {isSupported && <Button variant="darkRaised" {...modeButtonProps} />}
      <Caption color={colors.inverseSecondaryText} align="center">
        Works offline until {formatDayAndTimeInSentence(credential.expiresAt, timeZone)}
      </Caption>
    </>
  );
}

/** A usable card behind the phone's biometric or passcode check. */
export function ActiveKeyCard({ credential }) {
  const { systemSettings } = useDeviceAdapters();
  const { lockState, unlockCard } = useKeyCardLock();

  if (lockState === 'unlocked') {
    return <UnlockedKeyCard credential={credential} />;
  }
  if (lockState === 'noScreenLock') {
    return (
      <>
        <KeyCardFace state="active">
          <KeyCardMessage
            icon="cellphone-lock"
            tone="warning"
            title="Set a screen lock first"
            hint={`It keeps your card safe if you lose your phone. ${SCREEN_LOCK_INSTRUCTIONS}`}
          />
        </KeyCardFace>
        <Button
          label="Open Settings"
          icon="cog-outline"
          variant="accent"
          onPress={systemSettings.openSettings}
        />
      </>
    );
  }
  return (
    <>
      <KeyCardFace state="active">
        <KeyCardMessage
          icon="lock-outline"
          title="Your card is locked"
          hint="Use your face, fingerprint or passcode to show it."
        />
      </KeyCardFace>
      <Button label="Unlock" icon="lock-open-variant-outline" variant="accent" onPress={unlockCard} />
    </>
  );
}
