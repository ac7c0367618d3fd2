import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../config/theme';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { ScreenSection } from './screen';

export function TopBar({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenSection>
      <Row>
        <IconButton icon="back" label="Back" onPress={navigation.goBack} />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
    </ScreenSection>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  trailing: { width: sizes.touchTarget },
});
