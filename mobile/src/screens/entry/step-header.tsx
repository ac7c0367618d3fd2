import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '../../components/ui/entrance';
import { IconButton } from '../../components/ui/icon-button';
import { Column, Row } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';

/** Signing in, joining and granting permissions. */
const STEP_NUMBERS = [1, 2, 3];

interface StepHeaderProps {
  stepNumber: number;
  title: string;
  children: ReactNode;
}

export function StepHeader({ stepNumber, title, children }: StepHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Column gap="lg">
      <Row style={styles.bar}>
        <IconButton icon="person" label="Account" onPress={() => navigation.navigate('Account')} />
        <Row
          accessible
          role="img"
          aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
          gap="xs"
        >
          {STEP_NUMBERS.map((dotNumber) => (
            <View
              key={dotNumber}
              style={[
                styles.dot,
                dotNumber === stepNumber && styles.currentDot,
                { backgroundColor: dotNumber <= stepNumber ? colors.primary : colors.primaryMuted },
              ]}
            />
          ))}
        </Row>
      </Row>
      <Entrance style={styles.text}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="textMuted">{children}</Text>
      </Entrance>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  currentDot: { width: 28 },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
});
