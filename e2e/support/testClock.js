import { START_TIME } from './environment.js';

/** Runs in the browser. Playwright's own clock replaces Date with one that TZDate cannot extend. */
function shiftBrowserDate(offsetMs) {
  globalThis.SystemDate ??= Date;
  const getTime = () => globalThis.SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(globalThis.SystemDate, {
    construct: (target, parameters, newTarget) =>
      Reflect.construct(target, parameters.length > 0 ? parameters : [getTime()], newTarget),
    get: (target, name) => (name === 'now' ? getTime : target[name]),
  });
}

/** One clock for the server and every browser. It starts at START_TIME and then runs in real time. */
export function createTestClock() {
  const browserContexts = [];
  let offsetMs = START_TIME.getTime() - Date.now();

  async function applyOffset(browserContext) {
    await browserContext.addInitScript(shiftBrowserDate, offsetMs);
    await Promise.all(browserContext.pages().map((page) => page.evaluate(shiftBrowserDate, offsetMs)));
  }

  return {
    now: () => new Date(Date.now() + offsetMs),

    async attachBrowser(browserContext) {
      browserContexts.push(browserContext);
      await applyOffset(browserContext);
    },

    /** Moves the date only. Pending timers keep their delays. */
    async advanceBy(durationMs) {
      offsetMs += durationMs;
      await Promise.all(browserContexts.map(applyOffset));
    },
  };
}
