import type { AuditDetails, AuditEntryPublic } from '@hushblock/api-client';

import { formatReleaseScope } from '../../utils/release-scope';
import { ROLE_LABELS } from '../../utils/roles';
import { formatCount } from '../../utils/text';
import { formatIsoDateRange } from '../../utils/time-formatter';

interface AuditEvent extends Pick<AuditEntryPublic, 'action' | 'targetName'> {
  details: Partial<AuditDetails>;
}

function describeRoleChange({ previousRole, role }: Partial<AuditDetails>): string {
  return previousRole && role ? ` from ${ROLE_LABELS[previousRole]} to ${ROLE_LABELS[role]}` : '';
}

function describeExportRange({ startDate, endDate }: Partial<AuditDetails>): string {
  return startDate && endDate ? ` for ${formatIsoDateRange(startDate, endDate)}` : '';
}

export function describeAuditEntry({ action, targetName, details }: AuditEvent): string {
  const target = targetName ?? 'a deleted member';
  switch (action) {
    case 'lock_released':
      return `Released ${target}`;
    case 'all_locks_released':
      return `Released ${formatReleaseScope(details)} (${formatCount(details.lockCount ?? 0, 'phone')})`;
    case 'member_removed':
      return `Removed ${target}`;
    case 'member_restored':
      return `Restored ${target}`;
    case 'role_changed':
      return `Changed the role of ${target}${describeRoleChange(details)}`;
    case 'exempt_package_limit_changed':
      return `Changed the essential app limit of ${target} from ${details.previousLimit} to ${details.limit}`;
    case 'block_retired':
      return `Retired the block ${details.blockLabel}`;
    case 'block_secret_rotated':
      return `Replaced the code of ${details.blockLabel}`;
    case 'rosters_imported':
      return `Imported ${formatCount(details.newEntryCount ?? 0, 'row')} from a CSV file`;
    case 'sessions_exported':
      return `Exported every lock${describeExportRange(details)}`;
    case 'member_totals_exported':
      return `Exported totals per member${describeExportRange(details)}`;
  }
}
