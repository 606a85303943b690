import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as joinStreams } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import split from 'split2';
import { z } from 'zod';

import type { Dump, Page } from './dump';

const FORMAT = 'planner-backup';

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int().min(1),
  /** Tells whether a secret key is the one that the data was stored with. */
  keyCheck: z.string(),
  /** The data folder's key. One from `SECRET_KEY` is never written. */
  folderKey: z.string().optional(),
});
const pageSchema = z.object({ table: z.string(), rows: z.array(z.looseObject({})) });

type Backup = Dump & Omit<z.infer<typeof headerSchema>, 'format'>;

/** Gzipped JSON lines: a header, then pages of rows. The file appears only once it is whole. */
export async function writeBackupFile(path: string, { pages, ...header }: Backup): Promise<void> {
  async function* lines() {
    yield `${JSON.stringify({ format: FORMAT, ...header })}\n`;
    for await (const page of pages) yield `${JSON.stringify(page)}\n`;
  }
  const draft = `${path}.partial`;
  try {
    await pipeline(lines, createGzip(), createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

export async function readBackupFile(path: string): Promise<Backup> {
  // A fault at any stage reaches the reader of the last.
  const text = joinStreams(createReadStream(path), createGunzip(), split(), () => undefined);
  const lines = text[Symbol.asyncIterator]();
  async function nextLine<T>(schema: z.ZodType<T>): Promise<T> {
    try {
      const line = (await lines.next()) as IteratorResult<string>;
      return schema.parse(line.done ? undefined : JSON.parse(line.value));
    } catch (cause) {
      if (cause instanceof Error && 'syscall' in cause) throw cause;
      throw new Error(`${path} is damaged, or is not a backup.`, { cause });
    }
  }
  async function* pages(): AsyncIterable<Page> {
    for (let page; (page = await nextLine(pageSchema.optional()));) yield page;
  }
  return { ...(await nextLine(headerSchema)), pages: pages() };
}
