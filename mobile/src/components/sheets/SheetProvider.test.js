import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/renderApp';
import { SheetProvider, useSheets } from './SheetProvider';

const DELETION = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Delete' };
const DEPARTURE = {
  title: 'Leave?',
  message: 'Nothing is saved.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

function renderSheets() {
  return renderHook(useSheets, { wrapper: SheetProvider }).result.current;
}

it('declines on the back button of Android', async () => {
  const confirmation = renderSheets().confirmAction(DELETION);

  fireEvent(await screen.findByTestId('modal'), 'requestClose');

  expect(await confirmation).toBe(false);
});

it('declines on the escape gesture of VoiceOver', async () => {
  const confirmation = renderSheets().confirmAction(DELETION);

  fireEvent(await screen.findByText(DELETION.message), 'accessibilityEscape');

  expect(await confirmation).toBe(false);
});

it('gives each of two overlapping prompts its own result', async () => {
  const { confirmAction } = renderSheets();
  const confirmations = Promise.all([confirmAction(DELETION), confirmAction(DEPARTURE)]);

  await pressButton('Delete');
  await pressButton('Stay');

  expect(await confirmations).toEqual([true, false]);
});
