// Screens below the top of the stack stay in the page, so these locators match visible elements only.

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** Presses a bottom tab, a section or a filter pill. `name` matches a part of the label, which can hold a count. */
export function pressTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, label, text) {
  return getField(page, label).fill(text);
}

export async function signIn(page, { email, password }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await getButton(page, 'Sign in').waitFor({ state: 'detached' });
}

/** Opens a screen without tapping through the app. Acceptance tests tap instead. */
export function openScreen(page, routeName, params) {
  return page.evaluate(
    ([name, routeParams]) => globalThis.rootNavigation.navigate(name, routeParams),
    [routeName, params],
  );
}

export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}
