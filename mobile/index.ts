import { startReminders } from '@Stores/reminders';
import { registerRootComponent } from 'expo';

import { App } from './App';

// Here rather than in a component, since the system may start the app with no screen.
startReminders();
registerRootComponent(App);
