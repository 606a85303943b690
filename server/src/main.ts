import { createApp } from './app';
import { openDatabase } from './db/openDatabase';
import { startJobs } from './jobs/runner';
import { createServices } from './services';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const db = await openDatabase(settings);
  const services = createServices(settings, db);
  const app = await createApp(services);
  const address = await app.listen({ host: settings.host, port: settings.port });
  const stopJobs = await startJobs(services);
  console.log(`Planner is running at ${address}`);

  const stop = async () => {
    await Promise.all([app.close(), stopJobs()]);
    await db.close();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
}

serve().catch((fault: unknown) => {
  console.error(fault instanceof Error ? fault.message : fault);
  process.exit(1);
});
