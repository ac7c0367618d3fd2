import { createBlocks } from '@hushblock/api-client';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function countPrintedPages(page: Page, format: string) {
  const pdf = await page.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test("one block's label prints without the rest of the panel", async ({
  adminPage: page,
  organisation,
}) => {
  await organisation.addBlock('Library');
  await page.goto('/panel/blocks');

  await page.getByRole('region', { name: 'Library' }).getByText('Print label').click();
  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('heading')).toHaveText(['Library']);
  await expect(page.getByRole('link')).toHaveCount(0);
});

for (const format of ['A4', 'Letter']) {
  test(`twelve labels fill two ${format} pages`, async ({ adminPage: page, organisation }) => {
    const labels = Array.from({ length: 11 }, (_, index) => `Room ${index}`);
    await createBlocks({ client: organisation.administrator.client, body: { labels } });

    await page.goto('/panel/blocks/labels');

    await expect(page.getByRole('article')).toHaveCount(12);
    expect(await countPrintedPages(page, format)).toBe(2);
  });

  test(`the invite fits one ${format} page`, async ({ adminPage: page, organisation }) => {
    await page.goto('/panel/members/poster');

    await expect(page.getByRole('article')).toContainText(organisation.inviteCode);
    expect(await countPrintedPages(page, format)).toBe(1);
  });
}
