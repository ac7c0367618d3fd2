import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../config/theme';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { ScreenSection } from './screen';

interface TopBarProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TopBar({ title, subtitle, trailing }: TopBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenSection>
      <Row>
        <IconButton icon="back" label="Back" onPress={navigation.goBack} />
        <View style={styles.title}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted" align="center" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
    </ScreenSection>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  trailing: { width: sizes.touchTarget },
});
