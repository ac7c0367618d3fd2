import { clickButton, clickDialogButton, selectAction } from '../support/actions';
import { getDialog } from '../support/locators';
import { createSchoolLogin, LONGEST_LABEL, type PanelState } from './panel-state';

const getLongLabelLogin = createSchoolLogin((school) => school.addBlock(LONGEST_LABEL));

export const BLOCK_STATES: PanelState[] = [
  { name: 'blocks', path: 'blocks' },
  { name: 'blocks-long-label', path: 'blocks', getEmail: getLongLabelLogin },
  { name: 'blocks-add', path: 'blocks', interact: (page) => clickButton(page, 'Add blocks') },
  {
    name: 'blocks-edit',
    path: 'blocks',
    interact: (page) => selectAction(page, 'Library', 'Edit'),
  },
  {
    name: 'blocks-replace-code',
    path: 'blocks',
    interact: (page) => selectAction(page, 'Library', 'Replace code'),
  },
  {
    name: 'blocks-retire',
    path: 'blocks',
    interact: (page) => selectAction(page, 'Science Lab 2', 'Retire'),
  },
  { name: 'labels', path: 'blocks/labels' },
  { name: 'labels-long-label', path: 'blocks/labels', getEmail: getLongLabelLogin },
  { name: 'schedules', path: 'schedules' },
  { name: 'schedules-none', path: 'schedules', getEmail: getLongLabelLogin },
  {
    name: 'schedules-overlap',
    path: 'schedules',
    interact: async (page) => {
      await clickButton(page, 'Add schedule');
      await clickDialogButton(page, 'Save');
      await getDialog(page)
        .getByText(/overlap/i)
        .waitFor();
    },
  },
  {
    name: 'schedules-copy',
    path: 'schedules',
    interact: async (page) => {
      await clickButton(page, 'Copy to blocks');
      await page.getByRole('checkbox', { name: 'Room 14' }).check();
    },
  },
];
