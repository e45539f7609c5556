import { fillField, getButton, getText, pressButton, pressTab } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('check 10: Message seller starts a thread until the listing is sold', async ({ openApp }) => {
  const sellerPage = await openApp('sam');
  const buyerPage = await openApp('maya');

  await test.step('the seller creates a listing', async () => {
    await pressTab(sellerPage, 'Marketplace');
    await pressButton(sellerPage, 'Sell an item');
    await fillField(sellerPage, 'Title', 'Standing desk');
    await fillField(sellerPage, 'Price', '$1,200');
    await pressButton(sellerPage, 'Publish listing');
    await expect(getButton(sellerPage, 'Mark as sold')).toBeVisible();
  });

  await test.step('Message seller starts a thread tied to the listing', async () => {
    await pressTab(buyerPage, 'Marketplace');
    await getText(buyerPage, 'Standing desk').click();
    await pressButton(buyerPage, 'Message seller');
    await expect(getButton(buyerPage, 'Send')).toBeVisible();
    await expect(getButton(buyerPage, 'Standing desk $1,200 · Used')).toBeVisible();
  });

  await test.step('the button disappears once the seller marks it sold', async () => {
    await pressButton(sellerPage, 'Mark as sold');
    await pressButton(sellerPage, 'Yes, it is sold');
    await expect(getButton(sellerPage, 'List again')).toBeVisible();
    await pressButton(buyerPage, 'Back');
    await expect(getText(buyerPage, 'This item has been sold.')).toBeVisible();
    await expect(getButton(buyerPage, 'Message seller')).toBeHidden();
  });
});
