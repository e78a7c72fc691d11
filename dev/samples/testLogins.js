export const TEST_LOGINS = {
  free: { label: 'Free', name: 'Alex', contact: 'alex@sevenish.test' },
  premium: { label: 'Premium', name: 'Priya', contact: 'priya@sevenish.test' },
  moderator: { label: 'Moderator', name: 'Morgan', contact: 'morgan@sevenish.test' },
};
