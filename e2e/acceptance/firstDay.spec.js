import { expect } from '@playwright/test';
import { fillField, getText, pressButton } from '../support/actions.js';
import { decodeKeyCardCode, verifyAtReader } from '../support/keyCardCode.js';
import { test } from '../support/productionServer.js';

const PASSWORD = 'a long enough password';
const MANAGER = { name: 'Dana Whitfield', email: 'dana@example.com' };
const STAFF = { name: 'Luis Ortega', email: 'luis@example.com' };
const RESIDENT = { name: 'Maya Chen', email: 'maya@example.com' };
const VISITOR_NAME = 'Alex Rivera';

async function signInWithCode(page, { email }, code) {
  await pressButton(page, 'Use a one-time code');
  await fillField(page, 'Email', email);
  await fillField(page, 'One-time code', code);
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save and sign in');
}

async function saveBuildingSettings(page) {
  await getText(page, 'Name your building').click();
  await fillField(page, 'Building name', 'The Alder');
  await pressButton(page, 'Save settings');
  await expect(getText(page, '1 of 5 done')).toBeVisible();
}

async function generateUnits(page) {
  await getText(page, 'Add the units').click();
  await getText(page, 'Generate units').click();
  await fillField(page, 'Top floor', '25');
  await fillField(page, 'Units a floor', '12');
  await pressButton(page, 'Add 300 units');
  await expect(getText(page, '300 units on 25 floors')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, '2 of 5 done')).toBeVisible();
}

/** Returns the one-time code. */
async function inviteStaff(page) {
  await getText(page, 'Invite your staff').click();
  await fillField(page, 'Full name', STAFF.name);
  await fillField(page, 'Email', STAFF.email);
  await pressButton(page, 'Create invitation');
  const code = await getText(page, /^[A-Z\d]{4}-[A-Z\d]{4}$/).textContent();
  await pressButton(page, 'Done');
  await expect(getText(page, '3 of 5 done')).toBeVisible();
  return code;
}

async function addAmenity(page) {
  await getText(page, 'Add an amenity').click();
  await fillField(page, 'Name', 'Roof terrace');
  await pressButton(page, 'Save amenity');
  await expect(getText(page, '4 of 5 done')).toBeVisible();
}

/** Returns the two settings that the installer enters into the reader. */
async function enrollReader(page) {
  await getText(page, 'Connect a door reader').click();
  await fillField(page, 'Name', 'Front door');
  await pressButton(page, 'Create token');
  const serverUrl = await getText(page, /^http:/).textContent();
  const token = await getText(page, /^[\w-]{43,}$/).textContent();
  await pressButton(page, 'Copy token');
  await getText(page, 'Token copied').waitFor();
  await pressButton(page, 'Done');
  await expect(getText(page, 'Hello, Dana')).toBeVisible();
  await expect(getText(page, 'Set up your building')).toBeHidden();
  return { serverUrl, token };
}

async function signUpResident(page) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Full name', RESIDENT.name);
  await fillField(page, 'Unit number', '12b');
  await fillField(page, 'Email', RESIDENT.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
}

async function approveResident(page) {
  await getText(page, '1 resident to approve').click();
  await pressButton(page, `Approve ${RESIDENT.name}`);
}

async function openDoor(page, { serverUrl, token }) {
  await pressButton(page, 'Open key card');
  expect(await verifyAtReader(serverUrl, token, await decodeKeyCardCode(page))).toEqual({ granted: true });
  await pressButton(page, 'Close key card');
}

/** Returns the pass code. */
async function addVisitor(page) {
  await pressButton(page, 'Add visitor');
  await fillField(page, 'Name', VISITOR_NAME);
  await pressButton(page, 'Create pass');
  return getText(page, /^\d{3} \d{3}$/).textContent();
}

async function checkInVisitor(page, passCode) {
  await pressButton(page, 'Visitor desk');
  await fillField(page, 'Code, name or unit', passCode);
  await pressButton(page, `Check in ${VISITOR_NAME}`);
}

test('a new building goes from an empty database to a checked-in visitor', async ({ deployment }) => {
  test.slow();
  await deployment.runScript('migrate');
  const managerCode = await deployment.runScript('create-manager', [
    '--email',
    MANAGER.email,
    '--name',
    MANAGER.name,
  ]);
  await deployment.startServer();

  const managerPage = await deployment.openApp();
  await signInWithCode(managerPage, MANAGER, managerCode);
  await saveBuildingSettings(managerPage);
  await generateUnits(managerPage);
  const staffCode = await inviteStaff(managerPage);
  await addAmenity(managerPage);
  const readerSettings = await enrollReader(managerPage);

  const residentPage = await deployment.openApp();
  await signUpResident(residentPage);
  await approveResident(managerPage);
  await openDoor(residentPage, readerSettings);
  const passCode = await addVisitor(residentPage);

  const staffPage = await deployment.openApp();
  await signInWithCode(staffPage, STAFF, staffCode);
  await checkInVisitor(staffPage, passCode);

  await expect(getText(residentPage, 'Checked in').first()).toBeVisible();
});
