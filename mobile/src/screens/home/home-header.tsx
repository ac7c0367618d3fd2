import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/ui/badge';
import { Row } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { useAccountState } from '../../hooks/use-account';
import { useIsLocked } from '../../hooks/use-lock';
import { getFirstName } from '../../utils/format-text';

export function HomeHeader(): ReactElement {
  const { profile } = useAccountState();
  const isLocked = useIsLocked();
  return (
    <Row>
      <View style={styles.greeting}>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {profile?.membership?.organisation.name}
        </Text>
        <Text variant="title" numberOfLines={1}>
          {profile ? `Hi, ${getFirstName(profile.account.displayName)}` : 'Hushblock'}
        </Text>
      </View>
      {isLocked ? <Badge icon="lock" label="Locked" /> : <Badge icon="unlock" label="Unlocked" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  greeting: { flex: 1 },
});
