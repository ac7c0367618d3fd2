import type { OrganisationDetails } from '@hushblock/api-client';
import { Image, Stack, Text, Title } from '@mantine/core';
import { Box, Lock1, Printer, Profile2User } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import logoOnDarkUrl from '../../assets/logo-on-dark.svg';
import { useHasPrintedLabel } from '../../hooks/use-has-printed-label';
import { openAddBlocksDialog } from '../blocks/add-blocks-dialog';
import classes from './setup-checklist.module.css';
import { type SetupStep, SetupStepItem } from './setup-step-item';

export function SetupChecklist({
  organisation,
}: {
  organisation: OrganisationDetails;
}): ReactElement {
  const navigate = useNavigate();
  const [hasPrintedLabel] = useHasPrintedLabel();
  const { name, inviteCode, setup } = organisation;

  const steps: SetupStep[] = [
    {
      title: 'Add a block',
      description: 'Name it after the room or table where it will live.',
      icon: Box,
      isDone: setup.hasBlock,
      action: { label: 'Add blocks', onClick: openAddBlocksDialog },
    },
    {
      title: 'Print its label',
      description: 'The QR code works at once. You can add an NFC sticker later, from the app.',
      icon: Printer,
      isDone: hasPrintedLabel,
      action: setup.hasBlock
        ? { label: 'Print labels', onClick: () => navigate('/blocks/labels') }
        : undefined,
    },
    {
      title: 'Invite members',
      description: `They sign in to the Android app and enter the code ${inviteCode}.`,
      icon: Profile2User,
      isDone: setup.hasOtherMember,
      action: { label: 'Show invite', onClick: () => navigate('/members') },
    },
    {
      title: 'Lock a phone',
      description:
        'Open the app and scan the label. To try it yourself, sign in with this account.',
      icon: Lock1,
      isDone: setup.hasLock,
    },
  ];
  const currentStep = steps.find((step) => !step.isDone);
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <div className={classes.hero}>
        <Stack gap={4} miw={0}>
          <Title order={2} fz={{ base: 'xl', sm: 33 }} lh={1.15}>
            Welcome, {name}
          </Title>
          <Text c="var(--color-locked-text-muted)" fw={600}>
            {doneCount} of {steps.length} steps to your first locked phone
          </Text>
        </Stack>
        <div className={classes.rings}>
          <Image src={logoOnDarkUrl} alt="" w={{ base: 56, sm: 104 }} />
        </div>
      </div>
      <Stack component="ol" aria-label="Set-up checklist" gap="sm" m={0} p={0}>
        {steps.map((step) => (
          <SetupStepItem key={step.title} step={step} isCurrent={step === currentStep} />
        ))}
      </Stack>
    </>
  );
}
