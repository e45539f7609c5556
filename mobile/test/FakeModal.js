import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** Unlike the preset's mock, it calls `onDismiss` as the platform does: on iOS only, after the modal hides. */
export function FakeModal({ visible = true, onDismiss, onRequestClose, children }) {
  const notifyDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') {
      notifyDismissal();
    }
  }, [visible]);

  return visible ? (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  ) : null;
}
