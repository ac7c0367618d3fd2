import type { IconRowProps } from '../../components/common/icon-row';
import type { OrganisationType } from '../../config/organisation-labels';

const COMMON_VISIBLE_FACTS: IconRowProps[] = [
  {
    icon: 'person',
    title: 'Who you are',
    description: 'Your name, email and role, when you joined, and any request to delete your data.',
  },
  {
    icon: 'lock',
    title: 'Your locks',
    description:
      "Whether you're locked now. Each lock's block, start, end and length, how it ended, and whether that was early.",
  },
  { icon: 'nfc', title: 'NFC or QR', description: 'Which one you used to lock and to unlock.' },
  {
    icon: 'flag',
    title: 'Flags',
    description:
      '“Interrupted” if protection was off during a lock, and “Clock changed” if the clock was moved.',
  },
  {
    icon: 'phone',
    title: 'Your phone',
    description:
      "Its Android version, whether it has NFC, its last contact, or that you're marked as having no supported phone.",
  },
  {
    icon: 'health',
    title: 'Your essential apps limit',
    description: 'Only administrators see how many you may choose.',
  },
];

const ROSTER_FACTS: Record<OrganisationType, IconRowProps[]> = {
  school: [
    {
      icon: 'people',
      title: 'Your classes',
      description: "Which classes you're in. Their staff see your lock status and can release you.",
    },
  ],
  company: [
    {
      icon: 'people',
      title: 'Your teams',
      description: "Which teams you're in. Their staff see your lock status and can release you.",
    },
  ],
  family: [],
};

/** Everything about a member that the web panel shows. Update it whenever the panel gains a field. */
export function getVisibleFacts(organisationType: OrganisationType): IconRowProps[] {
  return [...COMMON_VISIBLE_FACTS, ...ROSTER_FACTS[organisationType]];
}

export const HIDDEN_FACTS: IconRowProps[] = [
  {
    icon: 'eyeOff',
    title: 'Your apps',
    description: 'Which ones you have, open or choose as essential.',
  },
  {
    icon: 'shield',
    title: 'Anything else on your phone',
    description: 'Your screen, messages, calls, photos, contacts, files and location.',
  },
];
