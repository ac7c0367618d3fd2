import { clickButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a page that failed to load recovers with Try again', async ({ adminPage: page, block }) => {
  await page.route('/admin/blocks', (route) => route.abort());
  await page.goto('/panel/blocks/labels');
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await page.unroute('/admin/blocks');

  await clickButton(page, 'Try again');

  await expect(page.getByRole('article', { name: block.label })).toBeVisible();
});
