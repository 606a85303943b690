import { Refusal } from '@planner/core/refusals/refusal';
import type { KeyValueStore } from '@Services/keyValueStore';
import { z } from 'zod';

import { OUTBOX_FORMAT, type OutboxEntry } from './outboxEntry';
import { parseStored } from './storedJson';

const entrySchema = z.custom<OutboxEntry>(
  (value) => (value as Partial<OutboxEntry> | null)?.format === OUTBOX_FORMAT,
);

/** Edits on disk, each under its own key, so that writing one can never damage another. */
export class Outbox {
  /** In order. */
  entries: readonly OutboxEntry[] = [];
  hasUnreadable = false;
  private parsed = new Map<string, OutboxEntry | undefined>();

  constructor(private readonly store: KeyValueStore) {}

  async refresh(): Promise<void> {
    const texts = await this.store.readAll();
    if (texts.length === this.parsed.size && texts.every((text) => this.parsed.has(text))) return;
    this.adopt(
      texts.map((text) => [text, this.parsed.get(text) ?? parseStored(text, entrySchema)]),
    );
  }

  /** Stores `entries`, and only then deletes `removed`. */
  async write(entries: readonly OutboxEntry[], removed: readonly OutboxEntry[] = []) {
    const written = entries.map((entry): [string, OutboxEntry] => [JSON.stringify(entry), entry]);
    try {
      await this.store.write([
        ...written.map(([text, { key }]) => [key, text] as const),
        ...removed.map(({ key }) => [key, null] as const),
      ]);
    } catch {
      throw new Refusal('deviceStorageFailed');
    }
    const outdated = new Set([...entries, ...removed].map(({ key }) => key));
    const kept = [...this.parsed].filter(([, entry]) => !entry || !outdated.has(entry.key));
    this.adopt([...kept, ...written]);
  }

  private adopt(parsed: [text: string, entry: OutboxEntry | undefined][]): void {
    this.parsed = new Map(parsed);
    this.entries = parsed.flatMap(([, entry]) => entry ?? []).sort((a, b) => a.order - b.order);
    this.hasUnreadable = this.entries.length < parsed.length;
  }
}
