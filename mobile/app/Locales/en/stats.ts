export const stats = {
  title: 'Stats',
  period: 'Period',
  completed: 'Completed',
  planned: 'Planned',
  completedOf: '{{completed}} of {{planned}}',
  hoursByType: 'Hours by type',
  inAll: 'in all',
  empty: {
    title: 'Nothing planned in this period',
    hint: 'Choose another period, or add activities to your calendar.',
  },
};
