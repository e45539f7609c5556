import { captureException } from '@sentry/react-native';
import { useCallback, useEffect, useState } from 'react';
import { Notice } from '../../components/Notice';
import { useDeviceAdapters } from '../../hooks/useAppContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';

/** Renders nothing unless the phone blocks notifications. It checks again on a return from the system settings. */
export function AlertsDeniedNotice({ style }) {
  const { pushGateway, systemSettings } = useDeviceAdapters();
  const [hasPermission, setHasPermission] = useState(true);
  const checkPermission = useCallback(() => {
    pushGateway.hasPermission().then(setHasPermission, captureException);
  }, [pushGateway]);
  useEffect(checkPermission, [checkPermission]);
  useForegroundEffect(checkPermission);

  if (hasPermission) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message="Notifications are off. You could miss an urgent update."
      action={{ label: 'Open Settings', onPress: systemSettings.openSettings }}
      style={style}
    />
  );
}
