import type { ReactElement, ReactNode } from 'react';

import { IconRow } from '../../components/common/icon-row';
import { Badge, type BadgeProps } from '../../components/ui/badge';
import { Card } from '../../components/ui/card';
import type { IconName } from '../../components/ui/icon';
import { Column } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import type { PermissionName, PermissionStep } from '../../hooks/use-permission-steps';

interface PermissionContent {
  icon: IconName;
  title: string;
  summary: string;
  explanation: string;
  missingBadge: BadgeProps;
}

const GRANTED_BADGE: BadgeProps = { label: 'Granted', tone: 'success' };
const MISSING_BADGE: BadgeProps = { label: 'Missing', tone: 'warning' };

const CONTENT: Record<PermissionName, PermissionContent> = {
  accessibility: {
    icon: 'shield',
    title: 'Accessibility service',
    summary: 'Notices apps opening',
    explanation:
      "Works only during a lock. It can't read your screen, and app names never leave this phone.",
    missingBadge: MISSING_BADGE,
  },
  overlay: {
    icon: 'layers',
    title: 'Draw over apps',
    summary: 'Shows the lock screen',
    explanation: 'Choose Hushblock in the list and allow it to display over other apps.',
    missingBadge: MISSING_BADGE,
  },
  notifications: {
    icon: 'notification',
    title: 'Notifications',
    summary: 'Says when a lock ends',
    explanation: 'You get one when a lock ends without a tap, or if its protection is turned off.',
    missingBadge: MISSING_BADGE,
  },
  camera: {
    icon: 'camera',
    title: 'Camera',
    summary: 'Only to scan a QR',
    explanation: 'Needed only if you scan the QR on a block. No photo is taken or saved.',
    missingBadge: { label: 'Optional', tone: 'neutral' },
  },
};

interface PermissionCardProps {
  step: PermissionStep;
  isExpanded: boolean;
  onExpand: () => void;
  /** The buttons, shown while expanded. */
  children: ReactNode;
}

export function PermissionCard({
  step,
  isExpanded,
  onExpand,
  children,
}: PermissionCardProps): ReactElement {
  const { icon, title, summary, explanation, missingBadge } = CONTENT[step.name];
  const badge = step.isGranted ? GRANTED_BADGE : missingBadge;
  return (
    <Card isHighlighted={isExpanded}>
      <Touchable
        aria-label={`${title}, ${badge.label}`}
        aria-expanded={isExpanded}
        disabled={step.isGranted}
        onPress={onExpand}
      >
        <IconRow
          icon={icon}
          tone={step.isGranted ? 'success' : 'primary'}
          title={title}
          description={summary}
          trailing={<Badge {...badge} />}
        />
      </Touchable>
      {isExpanded && (
        <>
          <Text variant="caption" color="textMuted">
            {explanation}
          </Text>
          <Column gap="xs">{children}</Column>
        </>
      )}
    </Card>
  );
}
