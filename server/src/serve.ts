import { createApp } from './app';
import { openDatabase } from './db/openDatabase';
import { startJobs } from './jobs/runner';
import { createServices } from './services';
import type { Settings } from './settings';

/** Starts the API and its jobs. `stop` finishes the work under way, then closes the database. */
export async function serve(settings: Settings) {
  const db = await openDatabase(settings);
  try {
    const services = createServices(settings, db);
    const app = await createApp(services);
    const url = await app.listen({ host: settings.host, port: settings.port });
    const stopJobs = await startJobs(services);
    const stop = async () => {
      await Promise.all([app.close(), stopJobs()]);
      await db.close();
    };
    return { url, stop };
  } catch (fault) {
    await db.close();
    throw fault;
  }
}
