import { colors, shadows } from '@fanlight/mobile/src/styles/tokens';

const MAX_PHONE_WIDTH = 600;
const PAGE_STYLE = {
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  background: colors.authHeaderBackground,
};
const FRAME_STYLE = {
  ...shadows.overlay,
  width: 390,
  height: 'min(844px, 94vh)',
  border: `8px solid ${colors.darkSurface}`,
  borderRadius: 28,
};

export function isDesktopWindow() {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the preview again in a frame, so that the app measures a phone-sized window. */
export function PhoneFrame() {
  return (
    <div style={PAGE_STYLE}>
      <iframe title="Fanlight" src={location.href} style={FRAME_STYLE} />
    </div>
  );
}
