import type { SampleAnswer, SampleStep } from '@planner/core/bank/sampleScript';
import { addDays, HOUR_MS } from '@planner/core/time/days';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { TestServer } from '../../testing/testServer';
import { type BankUser, put } from './bankUser';
import type { TrueRow } from './referenceTotals';

export const SIMULATED_MONTHS = ['2026-09', '2026-10', '2026-11', '2026-12'];
export const RENT_CENTS = 120_000;
const ANSWERS: SampleAnswer[] = [
  'page',
  'page',
  'repeat',
  'restart',
  'not_ready',
  'rate_limited',
  'unavailable',
];

export function dice(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const roll = (min: number, max: number) => uniformInt(generator, min, max);
  const pick = <T>(all: readonly T[]) => all[roll(0, Math.max(all.length - 1, 0))];
  return {
    roll,
    pick,
    // Few days and amounts, around a month's end, so that the rules keep meeting each other.
    day: () => addDays('2026-10-26', roll(0, 5) ? roll(0, 11) : roll(-20, 40)),
    cents: () => pick([2000, 2000, 2000, 2400, 450])!,
  };
}

/** A sample bank that misbehaves at random, and the rows that it truly holds. */
export class SimulatedBank {
  rows: TrueRow[] = [];
  /** The rows that a sync has brought. */
  readonly seen = new Set<TrueRow>();
  readonly learned = new Map<string, string>();
  private linkId = '';
  private count = 0;
  /** What the bank did since the last sync, which is the first to see it. */
  private readonly steps: SampleStep[] = [];
  private readonly rowsEver = { checking: 0, savings: 0, card: 0, foreign: 0 };
  /** Since the last sync. A re-link recognises a row through one change, not two. */
  private readonly changed = new Set<TrueRow>();
  private readonly rentMonths = ['2026-11', '2026-12'];

  constructor(
    private readonly server: TestServer,
    private readonly user: BankUser,
    private readonly random: ReturnType<typeof dice>,
  ) {}

  async open() {
    // A re-link cannot tell a removed first row from a shorter history, so each account has one.
    for (const account of ['checking', 'savings', 'card', 'foreign'] as const) {
      await this.add({ account, date: '2026-09-01', cents: -1, merchant: 'OPENING' });
    }
    this.linkId = await this.user.link();
  }

  async add(fields: Partial<TrueRow>) {
    const { pick, day, cents } = this.random;
    const account = fields.account ?? pick(['checking', 'card', 'card', 'foreign'] as const)!;
    const merchant = fields.merchant ?? pick(['HALVERN', 'QUILLON'])!;
    const number = ++this.count;
    // Ids repeat across accounts.
    const id = `t${++this.rowsEver[account]}`;
    const description = `${merchant} #${String(number).padStart(4, '0')}`;
    const row: TrueRow = {
      date: day(),
      cents: -cents(),
      description,
      ...fields,
      account,
      id,
      merchant,
    };
    this.rows.push(row);
    await this.serve(row);
    return row;
  }

  /** Twins and opening rows never change: nothing could tell which one had. */
  plainRows = () =>
    this.rows.filter((row) => row.merchant !== 'OPENING' && row.merchant !== 'TWIN');

  readonly events: Record<string, () => Promise<unknown>> = {
    purchase: () => this.add({ hint: this.random.pick(['shopping', 'health', undefined]) }),
    hold: () =>
      this.add({
        merchant: `VENDOR${[...String(this.count)].map((digit) => 'QWZXKJVBGP'[+digit]).join('')}`,
        isPending: true,
      }),
    twins: async () => this.add(await this.add({ merchant: 'TWIN' })),
    credit: () =>
      this.add({
        cents: this.random.cents(),
        hint: this.random.pick(['refund', 'salary', undefined, undefined]),
      }),
    transfer: async () => {
      const { roll, pick } = this.random;
      const out = await this.add({ account: 'checking', merchant: 'TRANSFER' });
      if (roll(0, 1)) await this.sync();
      const into = {
        date: addDays(out.date, roll(0, 5)),
        cents: -out.cents,
        hint: pick(['transfer', undefined]),
      };
      await this.add({ ...into, account: pick(['card', 'savings'] as const), merchant: 'THANKS' });
    },
    rent: async () => {
      const { roll } = this.random;
      const month = this.rentMonths.pop();
      const cents = -RENT_CENTS + roll(-2, 2) * 1300;
      if (month)
        await this.add({
          account: 'checking',
          merchant: 'LANDLORD',
          hint: 'home',
          date: addDays(`${month}-01`, roll(-6, 6)),
          cents,
        });
    },
    post: () => this.post(this.random.pick(this.rows.filter((row) => row.isPending))),
    change: async () => {
      const { pick, roll, cents } = this.random;
      const row = pick(
        this.plainRows().filter(
          (one) =>
            !one.isPending && !one.merchant.match(/VENDOR|LANDLORD/) && !this.changed.has(one),
        ),
      );
      if (!row) return;
      this.changed.add(row);
      if (roll(0, 1)) row.date = addDays(row.date, roll(-3, 3));
      else row.cents = Math.sign(row.cents) * cents();
      await this.serve(row);
    },
    remove: async () => {
      const row = this.random.pick(this.plainRows());
      this.rows = this.rows.filter((one) => one !== row);
      if (row) await this.withdraw(row);
    },
    close: () => this.plan([{ do: 'closeAccount', account: 'savings' }]),
    expire: () => this.plan([{ do: 'expireLogin' }]),
    relink: async () => {
      if (this.random.roll(0, 1))
        await this.user.api.bank.unlink({ id: this.linkId, rows: 'keep' });
      else await this.user.script([{ do: 'expireLogin' }]);
      this.linkId = await this.user.link();
      await this.sync();
    },
  };

  /** Syncs through whatever the bank throws, until one goes through. */
  async sync() {
    const { roll, pick } = this.random;
    const { api } = this.user;
    const calls = Array.from({ length: roll(0, 1) * roll(0, 3) }, () => pick(ANSWERS)!);
    await this.plan([
      { do: 'setPageSize', rows: pick([4, 50, 50])! },
      { do: 'answer', calls },
    ]);
    await this.user.script(this.steps.splice(0));
    for (let isDone = false; !isDone;) {
      this.server.clock.now += HOUR_MS / 4;
      await Promise.all(Array.from({ length: roll(0, 4) ? 1 : 2 }, () => api.bank.sync()));
      const { rows } = await api.sync.buckets({ buckets: ['undated'] });
      const link = rows.bankLinks!.find(({ id }) => id === this.linkId)!;
      if (link.status === 'login_required') await api.bank.repair({ id: link.id, grant: 'empty' });
      isDone = link.lastSync === this.server.clock.now;
    }
    this.changed.clear();
    for (const row of this.rows) {
      if (row.isPending) row.seenPending = { date: row.date, cents: row.cents };
      if (!this.seen.has(row)) row.learned = this.learned.get(row.merchant + Math.sign(row.cents));
      this.seen.add(row);
    }
  }

  private async plan(steps: SampleStep[]) {
    this.steps.push(...steps);
  }

  private serve(
    { account, id, date, cents, description, hint, isPending }: TrueRow,
    pendingId?: string,
  ) {
    return this.plan([put(id, date, cents, { account, description, hint, isPending, pendingId })]);
  }

  private withdraw({ account, id }: TrueRow) {
    return this.plan([{ do: 'remove', account, id }]);
  }

  /** Under the same id or a new one, linked or not, before or after the pending row goes. */
  private async post(row?: TrueRow) {
    if (!row) return;
    const { roll, pick } = this.random;
    const pending = { ...row };
    const way = roll(0, 4);
    if (way === 0) {
      this.rows = this.rows.filter((one) => one !== row);
      await this.withdraw(pending);
      await this.sync();
      this.rows.push(row);
    }
    Object.assign(row, {
      id: way === 1 ? row.id : `${row.id}p`,
      isPending: false,
      date: addDays(row.date, roll(0, 7)),
      cents: Math.round(row.cents * pick([1, 1, 1.2, 1.3])!),
    });
    await this.serve(row, way === 2 ? pending.id : undefined);
    if (way === 3) {
      // This sync sees both rows.
      row.seenPending = pending;
      await this.sync();
    }
    if (way > 1) await this.withdraw(pending);
    if (way === 0 || way === 3) await this.sync();
  }
}
