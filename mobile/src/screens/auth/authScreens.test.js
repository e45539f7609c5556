import { EventEmitter, once } from 'node:events';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setAppState } from '../../../test/fakeAppState';
import { buildErrorResponse, closeFakeBackends } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, TOKENS, waitForRequest } from '../../../test/renderApp';
import { BUILDING, RESIDENT } from '../../../test/userFixtures';
import { TOKENS_STORAGE_KEY } from '../../api/tokenStore';

const PASSWORD = 'correct horse battery';
const PENDING_RESIDENT = { ...RESIDENT, status: 'pending' };
const SESSION = { ...TOKENS, user: RESIDENT };
const ACCOUNT_PENDING = buildErrorResponse(403, { code: 'account_pending' });
const UNAUTHENTICATED = buildErrorResponse(401, { code: 'unauthenticated' });

function renderSignedOut(routes) {
  return renderApp({ user: null, routes: { 'GET /auth/building': BUILDING, ...routes } });
}

describe('SignInScreen', () => {
  async function renderFilledForm(response) {
    const app = await renderSignedOut({ 'POST /auth/login': response });
    await screen.findByText('Sign in to The Alder.');
    await fillField('Email', RESIDENT.email);
    await fillField('Password', PASSWORD);
    return app;
  }

  it('keeps the tokens in secure storage', async () => {
    const { deviceAdapters } = await renderFilledForm(SESSION);

    await pressButton('Sign in');

    await screen.findByText('Hello, Maya');
    expect(JSON.parse(deviceAdapters.secureStore.values.get(TOKENS_STORAGE_KEY))).toEqual(TOKENS);
  });

  it('shows a spinner until the response arrives', async () => {
    const responseEvents = new EventEmitter();
    const response = once(responseEvents, 'send').then(() => SESSION);
    await renderFilledForm(() => response);

    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeDisabled();
    responseEvents.emit('send');
    expect(await screen.findByText('Hello, Maya')).toBeVisible();
  });

  it('offers a retry after 15 seconds without a response', async () => {
    const requestEvents = new EventEmitter();
    await renderFilledForm(() => {
      requestEvents.emit('request');
      return new Promise(() => {});
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await once(requestEvents, 'request');

    jest.advanceTimersByTime(15_000);
    jest.useRealTimers();

    expect(await screen.findByText('This is taking too long. Please try again.')).toBeVisible();
  });

  it('says "No connection" when the server is unreachable', async () => {
    await renderFilledForm(SESSION);
    await closeFakeBackends();

    await pressButton('Sign in');

    expect(await screen.findByText(/^No connection/)).toBeVisible();
  });

  it('retries with the fields that were typed', async () => {
    const { backend } = await renderFilledForm(buildErrorResponse(503, {}));
    await pressButton('Sign in');
    await screen.findByRole('button', { name: 'Try again' });
    backend.setRoute('POST /auth/login', SESSION);

    await pressButton('Try again');

    await screen.findByText('Hello, Maya');
    expect(backend.listRequests('POST /auth/login')[1].body).toEqual({
      email: RESIDENT.email,
      password: PASSWORD,
    });
  });

  it('shows the message of a refusal', async () => {
    const message = 'That email and password do not match.';
    await renderFilledForm(buildErrorResponse(401, { code: 'invalid_credentials', message }));

    await pressButton('Sign in');

    expect(await screen.findByText(message)).toBeVisible();
  });
});

describe('SignUpScreen', () => {
  async function renderFilledForm(response) {
    await renderSignedOut({ 'POST /auth/signup': response, 'GET /me': ACCOUNT_PENDING });
    await pressButton('Create an account');
    await fillField('Full name', RESIDENT.name);
    await fillField('Unit number', '12B');
    await fillField('Email', RESIDENT.email);
    await fillField('Password', PASSWORD);
  }

  it('opens the waiting screen', async () => {
    await renderFilledForm({ ...TOKENS, user: PENDING_RESIDENT });

    await pressButton('Create account');

    expect(await screen.findByText('Waiting for approval')).toBeVisible();
  });

  it('shows the message for an unknown unit', async () => {
    const fields = { unit: 'We could not find that unit.' };
    await renderFilledForm(buildErrorResponse(422, { code: 'validation_failed', fields }));

    await pressButton('Create account');

    expect(await screen.findByText(fields.unit)).toBeVisible();
  });

  it('asks before typed text is discarded', async () => {
    await renderFilledForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('EnterCodeScreen', () => {
  it('sends the code with the email typed on Sign in', async () => {
    const { backend } = await renderSignedOut({ 'POST /auth/reset-password': SESSION });
    await fillField('Email', RESIDENT.email);
    await pressButton('Forgot password?');
    await fillField('One-time code', 'k7mq-2xrd');
    await fillField('New password', PASSWORD);

    await pressButton('Save and sign in');

    await screen.findByText('Hello, Maya');
    const { body } = await waitForRequest(backend, 'POST /auth/reset-password');
    expect(body).toEqual({ email: RESIDENT.email, code: 'K7MQ2XRD', password: PASSWORD });
  });

  it('dials the front desk', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderSignedOut();
    await pressButton('Use a one-time code');

    await pressButton('Call the desk');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12125550100');
  });
});

describe('WaitingScreen', () => {
  async function renderWaitingScreen() {
    const { backend } = await renderApp({ user: PENDING_RESIDENT, routes: { 'GET /me': ACCOUNT_PENDING } });
    await waitForRequest(backend, 'GET /me');
    return backend;
  }

  it('opens Home by itself after approval', async () => {
    const backend = await renderWaitingScreen();

    backend.setRoute('GET /me', RESIDENT);

    expect(await screen.findByText('Hello, Maya')).toBeVisible();
  });

  async function renderRejectedSignUp() {
    const backend = await renderWaitingScreen();
    backend.setRoute('GET /me', UNAUTHENTICATED);
    backend.setRoute('POST /auth/refresh', UNAUTHENTICATED);
    setAppState('active');
  }

  it('reports a rejection', async () => {
    await renderRejectedSignUp();

    expect(await screen.findByText('Sign-up not approved')).toBeVisible();
  });

  it('prefills the next sign-up after a rejection', async () => {
    await renderRejectedSignUp();

    await pressButton('Sign up again');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(RESIDENT.email);
  });

  it('leads to Sign in after a rejection', async () => {
    await renderRejectedSignUp();

    await pressButton('Go to sign in');

    expect(await screen.findByText('Welcome home')).toBeVisible();
  });

  it('signs out without claiming a rejection', async () => {
    await renderWaitingScreen();

    await pressButton('Sign out');

    await screen.findByText('Welcome home');
    expect(screen.queryByText('Sign up again')).toBeNull();
  });

  it('opens account deletion', async () => {
    await renderWaitingScreen();

    await pressButton('Delete my account');

    expect(await screen.findByLabelText(/password/i)).toBeVisible();
  });
});
