import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import getPort from 'get-port';
import which from 'which';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65_534;

function programFolder(): string {
  const onPath = which.sync('initdb', { nothrow: true });
  if (onPath) return dirname(onPath);
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort() : [];
  const folder = versions
    .map((version) => join(DEBIAN_HOME, version, 'bin'))
    .findLast((bin) => existsSync(join(bin, 'initdb')));
  if (!folder) throw new Error('Install PostgreSQL, or set TEST_DATABASE_URL to a server.');
  return folder;
}

/** The server in `TEST_DATABASE_URL`, or else a new one on a loopback port. */
export async function takePostgres(): Promise<{ url: string; release: () => void }> {
  const given = process.env.TEST_DATABASE_URL;
  if (given) return { url: given, release: () => undefined };

  const programs = programFolder();
  const data = mkdtempSync(join(tmpdir(), 'planner-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(data, owner.uid, owner.gid);
  const call = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', data, ...args], { ...owner, cwd: data });

  const port = await getPort({ host: '127.0.0.1' });
  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=300`;
  call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  call('pg_ctl', '-l', join(data, 'log'), '-o', options, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    release() {
      call('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(data, { recursive: true });
    },
  };
}
