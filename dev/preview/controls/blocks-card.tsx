import { type ReactElement, useState } from 'react';

import type { PreviewOrganisation } from '../../stack/preview-data';
import { ShowQrButton, TapButton } from './read-buttons';
import { Card, CopyButton, Row, Select } from './ui';
import { usePhoneOrganisation } from './use-phone-organisation';

const FOREIGN_TAG_TEXT = 'https://example.com/bus-pass';

export function BlocksCard({
  organisations,
}: {
  organisations: PreviewOrganisation[];
}): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const phoneOrganisation = usePhoneOrganisation(organisations);
  const organisation = organisations.find(({ id }) => id === selectedId) ?? phoneOrganisation;

  return (
    <Card title="Blocks and codes" icon="block">
      {organisation && (
        <>
          <Select
            aria-label="Group"
            value={organisation.id}
            onChange={(event) => setSelectedId(event.target.value)}
          >
            {organisations.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </Select>
          {organisation.blocks.map(({ id, label, status, payload }) => (
            <TagRow
              key={id}
              label={status === 'retired' ? `${label} (retired)` : label}
              text={payload}
            />
          ))}
        </>
      )}
      <TagRow label="Bus pass (not a block)" text={FOREIGN_TAG_TEXT} />
      {organisation && (
        <Row label="Invite code">
          <CopyButton text={organisation.inviteCode} />
          <ShowQrButton text={organisation.inviteCode} />
        </Row>
      )}
    </Card>
  );
}

function TagRow({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Row label={label}>
      <TapButton text={text} />
      <ShowQrButton text={text} />
    </Row>
  );
}
