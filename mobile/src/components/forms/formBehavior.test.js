import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { buildPost } from '../../../test/postFixtures';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { spacing } from '../../styles/tokens';

const NAME_REFUSAL = buildErrorResponse(400, {
  code: 'validation_failed',
  message: 'Check the form.',
  fields: { name: 'Use another name.' },
});

function mockFieldOffsets(...offsets) {
  for (const top of offsets) {
    View.prototype.measureLayout.mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, top));
  }
}

async function submitRefusedVisitor() {
  await renderApp({ screenName: 'VisitorForm', routes: { 'POST /visitors': NAME_REFUSAL } });
  await fillField('Name', 'Jordan Lee');
  await pressButton('Create pass');
}

describe('a form that fails validation', () => {
  it('scrolls to the topmost invalid field', async () => {
    await renderApp({ screenName: 'RequestForm' });
    mockFieldOffsets(300, 120);

    await pressButton('Send request');

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 120 - spacing.lg }));
  });

  it('announces the field message to a screen reader', async () => {
    await renderApp({ screenName: 'VisitorForm' });

    await pressButton('Create pass');

    const alert = await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(alert.props.children);
  });
});

describe('a field that the server refuses', () => {
  it('is scrolled into view', async () => {
    mockFieldOffsets(200);

    await submitRefusedVisitor();

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200 - spacing.lg }));
  });

  it('has its message announced to a screen reader', async () => {
    await submitRefusedVisitor();

    await screen.findByText('Use another name.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Use another name.');
  });
});

describe('a composer with unsent text', () => {
  it('keeps the text when leaving is declined', async () => {
    const routes = { 'GET /posts/post-1': buildPost(), 'GET /posts/post-1/comments': buildPage([]) };
    await renderApp({ screenName: 'Post', params: { id: 'post-1' }, routes });
    await fillField('Add a comment', 'Thank you');

    await pressButton('Back');
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Thank you');
  });
});
