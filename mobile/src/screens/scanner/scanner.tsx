import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenSection } from '../../components/common/screen';
import { TopBar } from '../../components/common/top-bar';
import { IconButton } from '../../components/ui/icon-button';
import { Column } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { darkTheme, spacing } from '../../config/theme';
import { useAppDependencies } from '../../hooks/use-app-dependencies';
import { useScanner } from '../../hooks/use-scanner';
import { ThemeContext } from '../../providers/theme-context';
import { CameraStatus } from './camera-status';
import { Viewfinder } from './viewfinder';

interface ScannerProps {
  title: string;
  instruction: string;
  onScan: (text: string) => void;
}

export function Scanner({ title, instruction, onScan }: ScannerProps): ReactElement {
  const { adapters, services } = useAppDependencies();
  const { QrCameraView } = adapters.camera;
  const scanner = useScanner(onScan);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isScanning = scanner.status === 'scanning';

  const torchButton = (
    <IconButton
      icon="torch"
      label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      isActive={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        {isScanning && (
          <>
            <QrCameraView
              isTorchOn={isTorchOn}
              onScan={scanner.handleScan}
              onUnavailable={() => services.permissions.setCameraUnavailable(true)}
            />
            <Viewfinder />
          </>
        )}
      </View>
      <Screen>
        <TopBar title={title} trailing={isScanning && torchButton} />
        {isScanning ? (
          <View style={styles.instructions}>
            <ScreenSection>
              <Column gap="xs">
                <Text weight="semibold" align="center">
                  {instruction}
                </Text>
                <Text variant="caption" align="center">
                  No photo is taken or saved.
                </Text>
              </Column>
            </ScreenSection>
          </View>
        ) : (
          <CameraStatus scanner={scanner} />
        )}
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: darkTheme.colors.background },
  instructions: { marginTop: 'auto', marginBottom: spacing.xxl },
});
