import { colors, fonts, radii, shadows } from '@fanlight/mobile/src/styles/tokens';
import { createListenerSet } from '@fanlight/mobile/src/utils/listeners';
import { createStandInPushGateway } from './createStandInPushGateway';
import { hasPreviewFlag } from './previewFlags';

const BANNER_DURATION_MS = 6000;

const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: max(8px, env(safe-area-inset-top)); left: 8px; width: calc(100% - 16px);
  display: grid; gap: 2px; padding: 12px 16px; border: 0; border-radius: ${radii.card}px; cursor: pointer;
  text-align: left; color: ${colors.text}; background: ${colors.surface}; box-shadow: ${shadows.overlay.boxShadow}`;

const openListeners = createListenerSet();
let currentBanner = null;

function createLine(textContent, style) {
  return Object.assign(document.createElement('span'), { textContent, style });
}

function clearAlerts() {
  currentBanner?.remove();
}

/** Draws a banner over the page, as a phone does over the app. */
function showAlert(notification) {
  const banner = Object.assign(document.createElement('button'), {
    ariaLabel: `Push notification: ${notification.title}`,
    style: BANNER_STYLE,
    onclick() {
      banner.remove();
      openListeners.notifyListeners(notification);
    },
  });
  banner.append(
    createLine(`Fanlight · ${notification.title}`, `font: 14px/20px ${fonts.semibold}`),
    createLine(`“${notification.body}”`, `font: 13px/18px ${fonts.regular}`),
  );
  clearAlerts();
  currentBanner = document.body.appendChild(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

async function hasPermission() {
  return !hasPreviewFlag('notificationsDenied');
}

export const browserPushGateway = createStandInPushGateway({
  hasPermission,
  requestPermission: hasPermission,
  showAlert,
  clearAlerts,
  onOpen: openListeners.subscribe,
});
