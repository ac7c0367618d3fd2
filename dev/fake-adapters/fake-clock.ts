import type { Clock } from '../../mobile/src/adapters/clock';
import type { DeviceClock } from '../fake-lock-module';
import type { FakeDeviceStore } from './device-state';

export interface FakeClock extends Clock, DeviceClock {
  advanceTime: (durationMs: number) => void;
  setWallClock: (timeMs: number) => void;
  recordBoot: () => void;
}

/** Both clocks run with `getSourceTimeMs`, shifted by the offsets in `device`. */
export function createFakeClock(device: FakeDeviceStore, getSourceTimeMs: () => number): FakeClock {
  const getWallClockMs = (): number => getSourceTimeMs() + device.getState().wallClockOffsetMs;
  const getElapsedRealtimeMs = (): number => getSourceTimeMs() - device.getState().bootTimeMs;

  return {
    getWallClockMs,
    getElapsedRealtimeMs,
    getBootCount: () => device.getState().bootCount,
    getNowMs: getWallClockMs,
    getMonotonicMs: getElapsedRealtimeMs,
    uses24HourFormat: () => device.getState().uses24HourFormat,
    advanceTime: (durationMs) =>
      device.setState(({ wallClockOffsetMs, bootTimeMs }) => ({
        wallClockOffsetMs: wallClockOffsetMs + durationMs,
        bootTimeMs: bootTimeMs - durationMs,
      })),
    setWallClock: (timeMs) => device.setState({ wallClockOffsetMs: timeMs - getSourceTimeMs() }),
    recordBoot: () =>
      device.setState(({ bootCount }) => ({
        bootCount: bootCount + 1,
        bootTimeMs: getSourceTimeMs(),
      })),
  };
}
