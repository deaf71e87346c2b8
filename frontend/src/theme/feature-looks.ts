/** The icon and tone that stand for a feature in menus, filters and settings. */
export const FEATURE_LOOKS = {
  tasks: { icon: 'checkbox', tone: 'purple' },
  jobs: { icon: 'repeat', tone: 'blue' },
  rewards: { icon: 'gift', tone: 'gold' },
  photos: { icon: 'images', tone: 'rose' },
  approvedWork: { icon: 'albums', tone: 'green' },
  competitions: { icon: 'trophy', tone: 'amber' },
  deadlines: { icon: 'school', tone: 'amber' },
  bag: { icon: 'bag-handle', tone: 'blue' },
  reminders: { icon: 'alarm', tone: 'purple' },
  countdowns: { icon: 'balloon', tone: 'rose' },
  family: { icon: 'people', tone: 'rose' },
} as const;
