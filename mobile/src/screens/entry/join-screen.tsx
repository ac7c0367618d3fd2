import { useFormik } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FailureBanner } from '../../components/common/failure-banner';
import { LinkCard } from '../../components/common/link-card';
import { Screen, ScreenBody, ScreenSection } from '../../components/common/screen';
import { Button } from '../../components/ui/button';
import { Entrance } from '../../components/ui/entrance';
import { Column } from '../../components/ui/stack';
import { failureMessages } from '../../config/failure-messages';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import type { RootScreenProps } from '../../navigation/routes';
import { INVITE_CODE_LENGTH, joinFormSchema } from '../../schema/invite-code';
import { InviteCodeField } from './invite-code-field';
import { JoinBanner } from './join-banner';
import { JoinSheet } from './join-sheet';
import { StepHeader } from './step-header';

export function JoinScreen({ navigation, route }: RootScreenProps<'Join'>): ReactElement {
  const preview = useAsyncAction(useServices().membership.previewInvite);
  const previewInvite = preview.runAction;
  const form = useFormik({
    initialValues: { inviteCode: '' },
    validationSchema: joinFormSchema,
    onSubmit: ({ inviteCode }) => {
      Keyboard.dismiss();
      return previewInvite(inviteCode);
    },
  });

  useEffect(() => {
    if (route.params) void previewInvite(route.params.scannedText);
  }, [previewInvite, route.params]);

  function handleChange(inviteCode: string): void {
    preview.resetAction();
    form.resetForm({ values: { inviteCode } });
  }

  const isCodeUnknown = preview.failureReason === 'inviteCodeNotFound';
  return (
    <Screen>
      <ScreenBody>
        <StepHeader stepNumber={2} title="Join your group">
          Enter the {INVITE_CODE_LENGTH}-character invite code from your school, company or family.
        </StepHeader>
        <Entrance index={1}>
          <Column gap="xl">
            <JoinBanner />
            <InviteCodeField
              errorMessage={
                isCodeUnknown ? failureMessages.inviteCodeNotFound : form.errors.inviteCode
              }
              onChange={handleChange}
              onSubmit={form.submitForm}
            />
            <LinkCard
              icon="scan"
              title="Scan the invite QR"
              description="No typing needed"
              onPress={() => navigation.navigate('InviteScanner')}
            />
          </Column>
        </Entrance>
      </ScreenBody>
      <ScreenSection>
        {!isCodeUnknown && <FailureBanner reason={preview.failureReason} />}
        <Button label="Continue" isLoading={preview.isPending} onPress={form.submitForm} />
      </ScreenSection>
      {preview.result && <JoinSheet {...preview.result} onClose={preview.resetAction} />}
    </Screen>
  );
}
