import type { ReactElement } from 'react';

import { FailureBanner } from '../../components/common/failure-banner';
import { Screen, ScreenBody, ScreenSection } from '../../components/common/screen';
import { Button } from '../../components/ui/button';
import { Entrance } from '../../components/ui/entrance';
import { Text } from '../../components/ui/text';
import { useMembership } from '../../hooks/use-account';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useIsProtectionOn } from '../../hooks/use-device';
import { PermissionList } from '../permissions/permission-list';
import { StepHeader } from './step-header';

export function SetupScreen(): ReactElement {
  const organisationName = useMembership()?.organisation.name;
  const isProtectionOn = useIsProtectionOn();
  const completion = useAsyncAction(useServices().permissions.completePermissions);
  return (
    <Screen>
      <ScreenBody>
        <StepHeader stepNumber={3} title="Set up your phone">
          You joined <Text weight="bold">{organisationName}</Text>. The lock needs the first two
          permissions.
        </StepHeader>
        <Entrance index={1}>
          <PermissionList />
        </Entrance>
      </ScreenBody>
      <ScreenSection>
        <FailureBanner reason={completion.failureReason} />
        <Button label="Continue" isDisabled={!isProtectionOn} onPress={completion.runAction} />
      </ScreenSection>
    </Screen>
  );
}
