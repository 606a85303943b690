import { MemoryAccount } from '../../sync/testing/memoryAccount';
import { wallTimeAt, windowOfDays } from '../../time/zones';
import type { ActivityFields } from '../activity';
import type { Scope } from '../deleteActivity';
import { draftOf, editOfDraft } from '../draft';
import { findMark } from '../markStore';
import { readOccurrences } from '../readSchedule';
import { undoOf } from '../restoreActivity';
import type { Timing } from '../timing';
import { activityFields } from './rows';

const ZONE = 'America/New_York';

/** An account in New York on 1 January 2027, edited the way that the screens edit it. */
export class Planner extends MemoryAccount {
  private splits = 0;

  add(id: string, timing: Timing, fields: Partial<ActivityFields> = {}, skip?: string[]) {
    return this.edit(editOfDraft(null, activityFields(timing, { title: id, ...fields }), id, skip));
  }

  async changeOf(
    id: string,
    day: string,
    scope: Scope,
    fields: Partial<ActivityFields>,
    skip?: string[],
  ) {
    const activity = await this.get('activities', id);
    const target = { activity, day, scope, mark: await findMark(this, id, day) };
    return editOfDraft(target, { ...draftOf(target), ...fields }, `half${++this.splits}`, skip);
  }

  async change(...args: Parameters<Planner['changeOf']>) {
    return this.edit(await this.changeOf(...args));
  }

  /** Resolves to a function that takes the delete back. */
  async remove(id: string, day: string, scope: Scope) {
    const undo = await undoOf(this, { id, day, scope });
    await this.edit({ action: 'activity.delete', id, day, scope });
    return () => this.edit({ action: 'activity.restore', ...undo });
  }

  markDone(id: string, day: string, done = true) {
    return this.edit({ action: 'activity.markDone', id, day, done });
  }

  between(first: string, last: string) {
    return readOccurrences(this, windowOfDays(first, last, ZONE));
  }

  async agenda(first: string, last: string) {
    return (await this.between(first, last)).map(
      ({ start, activity, done }) =>
        `${wallTimeAt(start, ZONE).slice(5)} ${activity.title}${done ? ' done' : ''}`,
    );
  }

  snapshot() {
    const byId = (a, b) => a.id.localeCompare(b.id);
    return [this.rows('activities').sort(byId), this.rows('occurrenceMarks').sort(byId)];
  }
}
