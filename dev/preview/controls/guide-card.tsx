import type { ReactElement } from 'react';

import type { PreviewData } from '../../stack/preview-data';
import { revealPhone } from '../page/page-store';
import { usePhone } from '../page/phone-context';
import styles from './guide-card.module.css';
import { TapButton } from './read-buttons';
import { Card, CopyButton, Note, PillButton, Row } from './ui';
import { usePhoneOrganisation } from './use-phone-organisation';

export function GuideCard({ data }: { data: PreviewData }): ReactElement {
  const { controls } = usePhone();
  const { testLogins, testPassword, latestSignInCode, organisations } = data;
  const [login] = testLogins;
  const organisation = usePhoneOrganisation(organisations);
  const block = organisation?.blocks.find(({ status }) => status === 'active');

  function grantPermissions(): void {
    controls.setProtection({ accessibility: true, overlay: true });
    revealPhone();
  }

  function openSocialApp(): void {
    controls.openApp('social');
    revealPhone();
  }

  return (
    <Card title="Lock the phone in a minute" icon="lock">
      <ol className={styles.steps}>
        <li>
          <p>
            Press <strong>Sign in</strong> and enter {login && <CopyButton text={login.email} />}
          </p>
        </li>
        <li>
          <div role="group" aria-label="Latest sign-in code">
            Enter the emailed code {latestSignInCode && <CopyButton text={latestSignInCode.code} />}
            <Note>
              {latestSignInCode
                ? `Sent to ${latestSignInCode.recipient}`
                : 'It appears here once it is sent.'}
            </Note>
          </div>
        </li>
        <li>
          <p>
            Grant the permissions, then <strong>Continue</strong>
          </p>
          <PillButton onClick={grantPermissions}>Grant both</PillButton>
        </li>
        <li>
          <p>Tap to lock, and again to unlock</p>
          {block && <TapButton isFilled text={block.payload} label={`Tap ${block.label}`} />}
        </li>
        <li>
          <p>Try a social app while locked</p>
          <PillButton onClick={openSocialApp}>Open Chatter</PillButton>
        </li>
      </ol>
      <details className={styles.logins}>
        <summary>More test logins, and the invite code</summary>
        {testLogins.map(({ email, description }) => (
          <Row key={email} label={description}>
            <CopyButton text={email} />
          </Row>
        ))}
        <Row label="Password of every login">
          <CopyButton text={testPassword} />
        </Row>
        {organisation && (
          <Row label={`Invite code of ${organisation.name}`}>
            <CopyButton text={organisation.inviteCode} />
          </Row>
        )}
      </details>
    </Card>
  );
}
