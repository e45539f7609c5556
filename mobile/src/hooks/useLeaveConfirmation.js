import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSheets } from '../components/sheets/SheetProvider';

/**
 * While `isEnabled`, asks for `confirmation` before a button, a swipe or Android's back leaves the screen.
 * `canSkip()` runs at that moment, for a condition that can change between renders.
 */
export function useLeaveConfirmation({ isEnabled, confirmation, canSkip }) {
  const navigation = useNavigation();
  const { confirmAction } = useSheets();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (canSkip?.() || (await confirmAction(confirmation))) {
      navigation.dispatch(data.action);
    }
  });
}
