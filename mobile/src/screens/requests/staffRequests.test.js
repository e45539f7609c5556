import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { buildRequest, renderFilledRequestForm } from '../../../test/requestFixtures';
import { RESIDENT, STAFF } from '../../../test/userFixtures';

const STATUS_ROUTE = 'POST /requests/request-1/status';
const ASSIGN_ROUTE = 'POST /requests/request-1/assign';

describe('RequestsScreen for staff', () => {
  it.each([
    ['On hold · 2', 'Nothing on hold', { status: 'on_hold' }],
    ['Mine · 1', 'Nothing assigned to you', { assigneeId: STAFF.id }],
  ])('filters the queue with the pill "%s"', async (pillName, emptyTitle, expectedQuery) => {
    const counts = { open: 9, submitted: 4, inProgress: 3, onHold: 2, assignedToMe: 1 };
    const { backend } = await renderApp({
      user: STAFF,
      screenName: 'Tabs',
      params: { screen: 'Services' },
      routes: { 'GET /requests': buildPage([], { counts }) },
    });

    fireEvent.press(await screen.findByRole('tab', { name: pillName }));

    await screen.findByText(emptyTitle);
    expect(backend.listRequests('GET /requests').map((request) => request.query)).toContainEqual(
      expectedQuery,
    );
  });
});

describe('RequestFormScreen for staff', () => {
  it('files the request for the chosen resident', async () => {
    const { backend } = await renderFilledRequestForm({
      user: STAFF,
      routes: { 'GET /users/residents': buildPage([RESIDENT]) },
    });
    await pressButton('Resident: Choose a resident');
    await pressButton(RESIDENT.name);

    await pressButton('Send request');

    expect((await waitForRequest(backend, 'POST /requests')).body.residentId).toBe(RESIDENT.id);
  });

  it('sends no resident after the choice is cleared', async () => {
    const { backend } = await renderFilledRequestForm({
      user: STAFF,
      routes: { 'GET /users/residents': buildPage([RESIDENT]) },
    });
    await pressButton('Resident: Choose a resident');
    await pressButton(RESIDENT.name);
    await pressButton('Clear resident');

    await pressButton('Send request');

    expect((await waitForRequest(backend, 'POST /requests')).body.residentId).toBeNull();
  });
});

describe('RequestScreen for staff', () => {
  function renderRequest(request, routes) {
    return renderApp({
      user: STAFF,
      screenName: 'Request',
      params: { id: request.id },
      routes: {
        'GET /requests/request-1': request,
        'GET /requests/assignees': buildPage([{ ...STAFF, openRequestCount: 2 }]),
        [STATUS_ROUTE]: request,
        [ASSIGN_ROUTE]: request,
        ...routes,
      },
    });
  }

  it.each([
    ['submitted', 'Start work', 'in_progress'],
    ['in_progress', 'Put on hold', 'on_hold'],
    ['on_hold', 'Resume', 'in_progress'],
  ])('changes %s with "%s" to %s', async (status, buttonName, expectedStatus) => {
    const { backend } = await renderRequest(buildRequest({ status }));

    await pressButton(buttonName);

    expect((await waitForRequest(backend, STATUS_ROUTE)).body).toEqual({ status: expectedStatus });
  });

  it('completes a request after confirmation', async () => {
    const { backend } = await renderRequest(buildRequest({ status: 'on_hold' }));

    await pressButton('Complete');
    await pressButton('Yes, complete it');

    expect((await waitForRequest(backend, STATUS_ROUTE)).body).toEqual({ status: 'completed' });
  });

  it('shows why a status change was refused', async () => {
    const error = { code: 'invalid_status_transition', message: 'This request was cancelled.' };
    await renderRequest(buildRequest(), { [STATUS_ROUTE]: buildErrorResponse(409, error) });

    await pressButton('Start work');

    expect(await screen.findByText(error.message)).toBeOnTheScreen();
  });

  it.each([
    [STAFF.name, STAFF.id],
    ['No one', null],
  ])('reassigns the request to %s', async (optionName, expectedAssigneeId) => {
    const assignee = { id: 'staff-2', name: 'Grace Mensah' };
    const { backend } = await renderRequest(buildRequest({ assigneeId: assignee.id, assignee }));

    await pressButton('Reassign');
    await pressButton(optionName);

    expect((await waitForRequest(backend, ASSIGN_ROUTE)).body).toEqual({ assigneeId: expectedAssigneeId });
  });

  it('calls the resident', async () => {
    Linking.openURL.mockResolvedValue(true);
    await renderRequest(buildRequest());

    await pressButton('Call Maya Chen');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12125550111');
  });
});
