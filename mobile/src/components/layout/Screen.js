import { OfflineBanner } from './OfflineBanner';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

/** A stack screen: header with a back button, Offline banner, content and an optional sticky `footer`. */
export function Screen({ title, headerAction, headerContent, offlineHint, children, ...frameProps }) {
  return (
    <ScreenFrame {...frameProps}>
      <ScreenHeader title={title} action={headerAction}>
        {headerContent}
      </ScreenHeader>
      <OfflineBanner hint={offlineHint} />
      {children}
    </ScreenFrame>
  );
}
