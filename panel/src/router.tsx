import type { ComponentType } from 'react';
import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';

import { NotFoundPage } from './pages/entry/not-found-page';
import { RostersGuard } from './pages/rosters/rosters-guard';
import { AccessGuard } from './shell/access-guard';
import { AdminGuard } from './shell/admin-guard';
import { FailureScreen } from './shell/failure-screen';
import { LaunchScreen } from './shell/launch-screen';

/** Each page is its own chunk, fetched on first visit. */
function createLazyRoute(path: string, loadPage: () => Promise<ComponentType>): RouteObject {
  return { path, lazy: { Component: loadPage } };
}

const rosterRoutes = [
  createLazyRoute(
    'rosters',
    async () => (await import('./pages/rosters/rosters-page')).RostersPage,
  ),
  createLazyRoute(
    'rosters/import',
    async () => (await import('./pages/roster-import/import-page')).ImportPage,
  ),
  createLazyRoute(
    'rosters/:rosterId',
    async () => (await import('./pages/rosters/roster-page')).RosterPage,
  ),
];

const adminRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/dashboard" replace /> },
  createLazyRoute(
    'dashboard',
    async () => (await import('./pages/dashboard/dashboard-page')).DashboardPage,
  ),
  createLazyRoute(
    'dashboard/locks',
    async () => (await import('./pages/dashboard/all-locks-page')).AllLocksPage,
  ),
  createLazyRoute('blocks', async () => (await import('./pages/blocks/blocks-page')).BlocksPage),
  createLazyRoute(
    'blocks/labels',
    async () => (await import('./pages/print/labels-page')).LabelsPage,
  ),
  createLazyRoute(
    'schedules',
    async () => (await import('./pages/schedules/schedules-page')).SchedulesPage,
  ),
  createLazyRoute(
    'members',
    async () => (await import('./pages/members/members-page')).MembersPage,
  ),
  createLazyRoute(
    'members/poster',
    async () => (await import('./pages/print/poster-page')).PosterPage,
  ),
  createLazyRoute(
    'activity',
    async () => (await import('./pages/activity/activity-page')).ActivityPage,
  ),
  { Component: RostersGuard, children: rosterRoutes },
];

export const router = createBrowserRouter(
  [
    {
      Component: AccessGuard,
      HydrateFallback: LaunchScreen,
      ErrorBoundary: FailureScreen,
      children: [
        { Component: AdminGuard, children: adminRoutes },
        createLazyRoute(
          'live-locks',
          async () => (await import('./pages/live-locks/live-locks-page')).LiveLocksPage,
        ),
        createLazyRoute(
          'settings',
          async () => (await import('./pages/settings/settings-page')).SettingsPage,
        ),
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
