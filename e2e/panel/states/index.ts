import { ACCESS_STATES } from './access-states';
import { BLOCK_STATES } from './block-states';
import { LOCK_STATES } from './lock-states';
import { ORGANISATION_STATES } from './organisation-states';

export { openPanelState } from './panel-state';
export { buildQueryStates } from './query-states';

export const PANEL_STATES = [
  ...ACCESS_STATES,
  ...LOCK_STATES,
  ...BLOCK_STATES,
  ...ORGANISATION_STATES,
];
