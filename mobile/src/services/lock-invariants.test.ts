import fc from 'fast-check';

import { LOCK_COMMAND } from './testing/lock-commands';
import {
  expectAgreement,
  expectDelivery,
  launchLockSystem,
  recoverSystem,
} from './testing/lock-system';
import { installFakeTimers, START_TIME_MS } from './testing/fake-timers';
import { silenceWarnings } from './testing/silence-warnings';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const MAX_COMMAND_COUNT = 60;
const TIMEOUT_PER_RUN_MS = 2_000;

installFakeTimers();

it(
  'keeps every lock session correct under any sequence of events and faults',
  async () => {
    const warnings = silenceWarnings();
    const sequences = fc.commands([LOCK_COMMAND], { maxCommands: MAX_COMMAND_COUNT, size: 'max' });

    const property = fc.asyncProperty(sequences, async (commands) => {
      const { model, system } = await launchLockSystem();

      await fc.asyncModelRun(() => ({ model, real: system }), commands);
      await recoverSystem(model, system);

      expect(model.violations).toEqual([]);
      expectAgreement(model, system);
      await expectDelivery(model, system, system.otherMember);
      await expectDelivery(model, system, system.member);
      expect(system.app.lockState.queue).toEqual([]);
    });

    const isolatedProperty = property.afterEach(() => {
      jest.clearAllTimers();
      jest.setSystemTime(START_TIME_MS);
      warnings.mockClear();
    });
    await fc.assert(isolatedProperty, { numRuns: RUN_COUNT, seed: SEED });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
