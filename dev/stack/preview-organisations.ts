import { createHmac } from 'node:crypto';

import { queryDatabase } from './database';
import type { PreviewBlock, PreviewOrganisation } from './preview-data';

const CHECK_VALUE_LENGTH = 8;

interface BlockRow extends Omit<PreviewBlock, 'payload'> {
  organisationId: string;
  secret: string;
}

export async function listPreviewOrganisations(
  databaseUrl: string,
): Promise<PreviewOrganisation[]> {
  const organisations = await queryDatabase<Omit<PreviewOrganisation, 'blocks'>>(
    databaseUrl,
    'SELECT id, name, invite_code AS "inviteCode" FROM organisation ORDER BY created_at',
  );
  const blocks = await queryDatabase<BlockRow>(
    databaseUrl,
    'SELECT id, organisation_id AS "organisationId", label, status, secret FROM block ORDER BY status, label',
  );
  return organisations.map((organisation) => ({
    ...organisation,
    blocks: blocks
      .filter((block) => block.organisationId === organisation.id)
      .map(buildPreviewBlock),
  }));
}

// The API gives a payload only to its own organisation's administrator. The preview needs every
// organisation's, so it derives them from the stored secrets.
function buildPreviewBlock({ id, label, status, secret }: BlockRow): PreviewBlock {
  const checkValue = createHmac('sha256', secret)
    .update(id)
    .digest('hex')
    .slice(0, CHECK_VALUE_LENGTH);
  return { id, label, status, payload: `blk1:${id}:${checkValue}` };
}
