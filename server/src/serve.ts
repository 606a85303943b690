import { createApp } from './app';
import { brandIndex } from './bank/merchants/brands';
import { migrate } from './db/format';
import { openDatabase } from './db/openDatabase';
import { startJobs } from './jobs/runner';
import { createServices } from './services';
import type { Settings } from './settings';

/** Starts the API and its jobs. `stop` finishes the work under way, then closes the database. */
export async function serve(settings: Settings) {
  const db = await openDatabase(settings);
  try {
    await db.transaction(migrate);
    const services = createServices(settings, db);
    if (services.aggregator) brandIndex();
    const app = await createApp(services);
    const url = await app.listen({ host: settings.host, port: settings.port });
    const stopJobs = await startJobs(services);
    const stop = async () => {
      // A connection that was busy would otherwise stay open for a next request.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
      await Promise.all([app.close(), stopJobs()]);
      clearInterval(sweep);
      await db.close();
    };
    return { url, stop };
  } catch (fault) {
    await db.close();
    throw fault;
  }
}
