import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { buildPage } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { MANAGER } from '../../../test/userFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const BAKERY = {
  id: 'vendor-1',
  name: 'Juniper Bakery',
  category: 'Food & drink',
  description: 'Bread and coffee.',
  dealText: '15% off',
  promoCode: 'ALDER15',
  contactUrl: 'https://example.com',
  active: true,
};
const DOG_WALKER = { ...BAKERY, id: 'vendor-2', name: 'Good Dog Walkers', category: 'Pets' };

describe('VendorsScreen', () => {
  function renderList(response, user) {
    const params = { screen: 'Services', params: { screen: 'Vendors' } };
    return renderApp({ user, screenName: 'Tabs', params, routes: { 'GET /vendors': response } });
  }

  it('lists the vendors of the chosen category', async () => {
    const categories = [BAKERY.category, DOG_WALKER.category];
    await renderList(({ query }) =>
      buildPage([query.category === 'Pets' ? DOG_WALKER : BAKERY], { categories }),
    );

    fireEvent.press(await screen.findByRole('tab', { name: 'Pets' }));

    expect(await screen.findByText(DOG_WALKER.name)).toBeVisible();
  });

  it('returns to All when the chosen category no longer exists', async () => {
    const { backend } = await renderList(
      buildPage([BAKERY], { categories: ['Fitness', BAKERY.category, 'Pets'] }),
    );
    const petsPill = await screen.findByRole('tab', { name: 'Pets' });
    backend.setRoute('GET /vendors', buildPage([], { categories: ['Fitness', BAKERY.category] }));

    fireEvent.press(petsPill);

    expect(await screen.findByRole('tab', { name: 'All', selected: true })).toBeVisible();
  });

  it('has no Add vendor button for a resident', async () => {
    await renderList(buildPage([], { categories: [] }));

    await screen.findByText('No vendors yet');

    expect(screen.queryByText('Add vendor')).toBeNull();
  });

  it('opens the form for a manager', async () => {
    await renderList(buildPage([], { categories: [] }), MANAGER);

    await pressButton('Add vendor');

    expect(await screen.findByText('Save vendor')).toBeVisible();
  });
});

describe('VendorScreen', () => {
  function renderVendor(overrides, user) {
    const routes = { 'GET /vendors/vendor-1': { ...BAKERY, ...overrides }, 'DELETE /vendors/vendor-1': {} };
    return renderApp({ user, screenName: 'Vendor', params: { id: BAKERY.id }, routes });
  }

  it('copies the promo code', async () => {
    await renderVendor();

    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('ALDER15');
  });

  it.each([
    ['tel:212-555-0142', 'Call'],
    ['mailto:hello@example.com', 'Send an email'],
    ['https://example.com', 'Visit website'],
  ])('opens %s with the button "%s"', async (contactUrl, buttonName) => {
    Linking.openURL.mockResolvedValue(true);
    await renderVendor({ contactUrl });

    await pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(contactUrl);
  });

  it('shows no coupon for a vendor without a deal', async () => {
    await renderVendor({ dealText: '', promoCode: null });

    await screen.findByText(BAKERY.name);

    expect(screen.queryByText('For residents of The Alder')).toBeNull();
  });

  it('lets a manager remove the vendor after confirmation', async () => {
    await renderVendor({}, MANAGER);

    await pressButton('Remove vendor');
    await pressButton('Yes, remove it');

    expect(await screen.findByText('Vendor removed')).toBeOnTheScreen();
  });
});

describe('VendorFormScreen', () => {
  function renderForm(params) {
    const routes = {
      'POST /vendors': BAKERY,
      'PATCH /vendors/vendor-1': BAKERY,
      'GET /vendors/vendor-1': BAKERY,
    };
    return renderApp({ user: MANAGER, screenName: 'VendorForm', params, routes });
  }

  it('saves a vendor with a suggested category', async () => {
    const { backend } = await renderForm();
    await fillField('Name', DOG_WALKER.name);
    fireEvent.press(screen.getByRole('radio', { name: 'Pets' }));

    await pressButton('Save vendor');

    expect((await waitForRequest(backend, 'POST /vendors')).body).toMatchObject({
      name: DOG_WALKER.name,
      category: 'Pets',
    });
  });

  it('previews the typed deal', async () => {
    await renderForm();

    await fillField('Deal', 'First walk free');

    expect(await screen.findByText('First walk free')).toBeVisible();
  });

  it('refuses a contact that is not a number, email address or website', async () => {
    await renderForm({ vendor: BAKERY });
    await fillField('Contact', 'ask at the desk');

    await pressButton('Save changes');

    expect(await screen.findByText('Enter a phone number, email address or website.')).toBeVisible();
  });

  it('keeps the other fields when the deal is edited', async () => {
    const { backend } = await renderForm({ vendor: BAKERY });
    await fillField('Deal', '20% off');

    await pressButton('Save changes');

    const { id, ...fields } = BAKERY;
    expect((await waitForRequest(backend, `PATCH /vendors/${id}`)).body).toEqual({
      ...fields,
      dealText: '20% off',
    });
  });
});
