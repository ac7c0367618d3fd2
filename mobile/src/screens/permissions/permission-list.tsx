import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/button';
import { Column } from '../../components/ui/stack';
import {
  usePermissionSteps,
  type PermissionName,
  type PermissionStep,
} from '../../hooks/use-permission-steps';
import { DisclosureSheet } from './disclosure-sheet';
import { PermissionCard } from './permission-card';
import { RestrictedSettingsSheet } from './restricted-settings-sheet';

/** Expands the selected step, or else the first missing one. The optional camera is not prompted. */
export function PermissionList(): ReactElement {
  const steps = usePermissionSteps();
  const [selectedName, setSelectedName] = useState<PermissionName | null>(null);
  const missingSteps = steps.filter((step) => !step.isGranted);
  const expandedStep =
    missingSteps.find((step) => step.name === selectedName) ??
    missingSteps.find((step) => step.name !== 'camera');

  return (
    <Column>
      {steps.map((step) => (
        <PermissionCard
          key={step.name}
          step={step}
          isExpanded={step === expandedStep}
          onExpand={() => setSelectedName(step.name)}
        >
          {step.name === 'accessibility' ? (
            <AccessibilityActions step={step} />
          ) : (
            <Button
              label={step.hasPrompt ? 'Allow' : 'Open settings'}
              variant={step.name === 'overlay' ? 'filled' : 'outline'}
              isCompact
              onPress={step.requestAccess}
            />
          )}
        </PermissionCard>
      ))}
    </Column>
  );
}

/** Google Play requires the disclosure, and consent to it, before accessibility settings open. */
function AccessibilityActions({ step }: { step: PermissionStep }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'disclosure' | 'help' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleAgree(): void {
    closeSheet();
    step.requestAccess();
  }

  return (
    <>
      <Button label="Open settings" isCompact onPress={() => setOpenSheet('disclosure')} />
      <Button label="Can't turn it on?" variant="text" onPress={() => setOpenSheet('help')} />
      {openSheet === 'disclosure' && <DisclosureSheet onAgree={handleAgree} onClose={closeSheet} />}
      {openSheet === 'help' && <RestrictedSettingsSheet onClose={closeSheet} />}
    </>
  );
}
