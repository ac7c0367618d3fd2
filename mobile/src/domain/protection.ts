import type { ProtectionState } from '../adapters/lock-module';

export function isProtectionOn({ accessibility, overlay }: ProtectionState): boolean {
  return accessibility && overlay;
}
