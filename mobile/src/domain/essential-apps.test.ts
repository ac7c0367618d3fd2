import { searchApps } from './essential-apps';

const APPS = ['Santé Monitor', 'Chess'].map((label) => ({
  label,
  packageName: label,
  iconUri: '',
}));

it.each(['sante', ' MONITOR ', 'Santé'])('finds an app by the query %j', (query) => {
  expect(searchApps(APPS, query)).toMatchObject([{ label: 'Santé Monitor' }]);
});

it('lists every app for an empty query', () => {
  expect(searchApps(APPS, '')).toEqual(APPS);
});
