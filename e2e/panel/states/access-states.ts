import { createAccount } from '../../harness/accounts';
import { createSchoolLogin, type PanelState, SEED_LOGINS } from './panel-state';

export const ACCESS_STATES: PanelState[] = [
  {
    name: 'create-organisation',
    path: '',
    getEmail: async (backend) => (await createAccount(backend, 'Grace Whitfield')).email,
  },
  { name: 'checklist', path: '', getEmail: createSchoolLogin() },
  {
    name: 'checklist-in-progress',
    path: '',
    getEmail: createSchoolLogin((school) => school.addBlock('Room 14')),
  },
  { name: 'no-access', path: '', getEmail: () => SEED_LOGINS.student.email },
  { name: 'not-found', path: 'missing' },
  { name: 'staff-live-locks', path: '', getEmail: () => SEED_LOGINS.teacher.email },
  { name: 'staff-settings', path: 'settings', getEmail: () => SEED_LOGINS.teacher.email },
  { name: 'family-dashboard', path: '', getEmail: () => SEED_LOGINS.parent.email },
  { name: 'family-live-locks', path: 'live-locks', getEmail: () => SEED_LOGINS.parent.email },
  { name: 'family-settings', path: 'settings', getEmail: () => SEED_LOGINS.parent.email },
  {
    name: 'server-unreachable',
    path: '',
    interceptRequests: (page) => page.route('/me', (route) => route.abort()),
  },
];
