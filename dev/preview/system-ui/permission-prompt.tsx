import type { ReactElement } from 'react';

import { useDeviceState, usePhone } from '../page/phone-context';
import styles from './permission-prompt.module.css';

const QUESTIONS = {
  cameraPermission: 'Allow Hushblock to use the camera?',
  notificationPermission: 'Allow Hushblock to send you notifications?',
};

export function PermissionPrompt(): ReactElement | null {
  const { answerPermissionPrompt } = usePhone().controls;
  const { permissionPrompt } = useDeviceState();
  if (!permissionPrompt) return null;

  return (
    <div className={styles.backdrop}>
      <div role="alertdialog" aria-label={QUESTIONS[permissionPrompt]} className={styles.dialog}>
        <h2>{QUESTIONS[permissionPrompt]}</h2>
        <button onClick={() => answerPermissionPrompt(true)}>Allow</button>
        <button onClick={() => answerPermissionPrompt(false)}>Don’t allow</button>
      </div>
    </div>
  );
}
