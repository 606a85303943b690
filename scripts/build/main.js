import { buildServer } from './server.js';
import { buildWeb } from './web.js';

await buildServer();
await buildWeb();
