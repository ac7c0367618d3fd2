import type { ReactElement } from 'react';
import { Navigate, Outlet } from 'react-router';

import { useMembership } from '../hooks/use-membership';

export function AdminGuard(): ReactElement {
  return useMembership().role === 'admin' ? <Outlet /> : <Navigate to="/live-locks" replace />;
}
