import { run } from '../run.js';
import { unlessFresh } from './unlessFresh.js';

const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

export const buildWeb = () =>
  unlessFresh({ output: 'mobile/dist', sources: ['core/src', 'mobile'], settings }, () =>
    run('Building the web app (a minute or two)', 'npm run -s build:web'),
  );
