import { execa } from 'execa';

import { PANEL_DIRECTORY, PREVIEW_DIRECTORY } from '../../dev/stack/directories';

export async function buildPanel(outputDirectory: string): Promise<void> {
  await execa('vite', ['build', '--outDir', outputDirectory], {
    cwd: PANEL_DIRECTORY,
    preferLocal: true,
  });
}

export async function buildPreview(
  outputDirectory: string,
  { isDevelopment }: { isDevelopment: boolean },
): Promise<void> {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  if (isDevelopment) exportArguments.push('--dev');
  await execa('expo', exportArguments, {
    cwd: PREVIEW_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
  });
}
