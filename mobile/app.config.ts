import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Planner',
  slug: 'schedule-expense-planner',
  scheme: 'planner',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', name: 'Schedule Expense Planner' },
};

export default config;
