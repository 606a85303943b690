#!/usr/bin/env node
import { DrizzleQueryError } from 'drizzle-orm';

import { backUp, moveToPostgres, restore } from './backup/commands';
import { serve } from './serve';
import { readSettings, type Settings } from './settings';
import { stopOnSignal } from './stopOnSignal';

const USAGE = `Usage: planner [command]

  serve              Serve the API and the web app (the default)
  backup FILE        Save the whole database to a file
  restore FILE       Load a backup into a new data folder or an empty database
  move-to-postgres   Copy the embedded database to the one in DATABASE_URL

Settings are environment variables, such as HOST, PORT, DATA_DIR and DATABASE_URL.
See docs/deployment.md.`;

async function start(settings: Settings): Promise<string> {
  const { url, stop } = await serve(settings);
  stopOnSignal(stop);
  return `Planner is running at ${url}`;
}

const commands = new Map<string, (settings: Settings, ...files: string[]) => Promise<string>>([
  ['serve', start],
  ['backup', backUp],
  ['restore', restore],
  ['move-to-postgres', moveToPostgres],
]);

function reasonFor(fault: unknown): string {
  // Drizzle's own message quotes the query's values.
  if (fault instanceof DrizzleQueryError) return reasonFor(fault.cause);
  if (fault instanceof AggregateError) return reasonFor(fault.errors[0]);
  return fault instanceof Error ? fault.message : String(fault);
}

const words = process.argv.slice(2);
const [name = 'serve', ...files] = words;
const command = commands.get(name);

if (words.some((word) => ['help', '--help', '-h'].includes(word))) {
  console.log(USAGE);
} else if (command?.length !== 1 + files.length) {
  console.error(USAGE);
  process.exit(2);
} else {
  try {
    console.log(await command(readSettings(process.env), ...files));
  } catch (fault) {
    console.error(reasonFor(fault));
    process.exit(1);
  }
}
