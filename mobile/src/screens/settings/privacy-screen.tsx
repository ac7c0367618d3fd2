import type { ReactElement } from 'react';

import { IconRow, type IconRowProps } from '../../components/common/icon-row';
import { Screen, ScreenBody } from '../../components/common/screen';
import { SectionTitle } from '../../components/common/section-title';
import { TopBar } from '../../components/common/top-bar';
import { Banner } from '../../components/ui/banner';
import { Card } from '../../components/ui/card';
import { Column } from '../../components/ui/stack';
import type { Tone } from '../../config/theme';
import { useMembership } from '../../hooks/use-account';
import { formatCount } from '../../utils/format-text';
import { getVisibleFacts, HIDDEN_FACTS } from './privacy-facts';

export function PrivacyScreen(): ReactElement | null {
  const organisation = useMembership()?.organisation;
  if (!organisation) return null;
  return (
    <Screen>
      <TopBar title="What your group sees" />
      <ScreenBody>
        <SectionTitle>They never see</SectionTitle>
        <FactCard facts={HIDDEN_FACTS} tone="primary" />
        <SectionTitle>They see</SectionTitle>
        <FactCard facts={getVisibleFacts(organisation.type)} tone="success" />
        <Banner
          icon="calendar"
          tone="primary"
          title={`Locks are kept for ${formatCount(organisation.retentionMonths, 'month')}`}
          detail="Administrators can export them, and see a log of who released you or changed your membership."
        />
      </ScreenBody>
    </Screen>
  );
}

function FactCard({ facts, tone }: { facts: IconRowProps[]; tone: Tone }): ReactElement {
  return (
    <Card>
      <Column gap="lg">
        {facts.map((fact) => (
          <IconRow key={fact.title} {...fact} tone={tone} />
        ))}
      </Column>
    </Card>
  );
}
