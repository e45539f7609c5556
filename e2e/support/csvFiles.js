import { pressButton } from './actions.js';

/** Presses `buttonName` and answers the file picker with a `units.csv` that holds `content`. */
export async function chooseCsvFile(page, buttonName, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'units.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
