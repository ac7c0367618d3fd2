import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DetailRow } from '../../components/common/detail-row';
import { MessageSheet } from '../../components/common/message-sheet';
import { SectionTitle } from '../../components/common/section-title';
import { Card } from '../../components/ui/card';
import { organisationIcons, roleLabels } from '../../config/organisation-labels';
import type { Membership } from '../../domain/profile';
import { formatCount } from '../../utils/format-text';
import { SettingsRow } from './settings-row';

export function GroupSection({ membership }: { membership: Membership }): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { organisation, role } = membership;
  const icon = organisationIcons[organisation.type];
  return (
    <View>
      <SectionTitle>Group</SectionTitle>
      <SettingsRow
        icon={icon}
        label={organisation.name}
        value={roleLabels[role]}
        onPress={() => setIsSheetOpen(true)}
      />
      {role === 'admin' && (
        <SettingsRow
          icon="block"
          label="Set up a block"
          onPress={() => navigation.navigate('BlockList')}
        />
      )}
      {isSheetOpen && (
        <MessageSheet icon={icon} title={organisation.name} onClose={() => setIsSheetOpen(false)}>
          <Card>
            <DetailRow label="Your role" value={roleLabels[role]} />
            <DetailRow label="Timezone" value={organisation.timezone.replaceAll('_', ' ')} />
            <DetailRow
              label="Locks kept for"
              value={formatCount(organisation.retentionMonths, 'month')}
            />
          </Card>
        </MessageSheet>
      )}
    </View>
  );
}
