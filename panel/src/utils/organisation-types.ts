import type { OrganisationType } from '@hushblock/api-client';
import { Briefcase, Home2, type Icon, Teacher } from 'iconsax-reactjs';

export interface RosterTerms {
  title: string;
  singular: string;
  plural: string;
  exampleName: string;
}

interface OrganisationTypeDetails {
  label: string;
  icon: Icon;
  exampleName: string;
  exampleBlockLabels: string[];
  /** Null for a type that has neither rosters nor staff. */
  rosterTerms: RosterTerms | null;
}

const CLASS_TERMS = { title: 'Classes', singular: 'class', plural: 'classes', exampleName: '9B' };
const TEAM_TERMS = { title: 'Teams', singular: 'team', plural: 'teams', exampleName: 'Design' };

export const ORGANISATION_TYPES: Record<OrganisationType, OrganisationTypeDetails> = {
  school: {
    label: 'School',
    icon: Teacher,
    exampleName: 'Riverside School',
    exampleBlockLabels: ['Room 14', 'Library'],
    rosterTerms: CLASS_TERMS,
  },
  company: {
    label: 'Company',
    icon: Briefcase,
    exampleName: 'Harbour Studio',
    exampleBlockLabels: ['Boardroom', 'Workshop'],
    rosterTerms: TEAM_TERMS,
  },
  family: {
    label: 'Family',
    icon: Home2,
    exampleName: 'The Okafors',
    exampleBlockLabels: ['Dinner table', 'Homework desk'],
    rosterTerms: null,
  },
};
