import { type Database, inOrder, type Tx } from '../../db/database';

/** Runs everything in one open transaction, so that `undo` can go back to the last `mark`. */
export async function undoableDatabase(real: Database) {
  let finish = () => {};
  let finished: Promise<void>;
  const tx = await new Promise<Tx>((opened) => {
    finished = real.transaction((tx) => new Promise<void>((done) => ((finish = done), opened(tx))));
  });
  const uncommitted: Tx = Object.assign(Object.create(tx), { finish: inOrder(tx.rows) });

  let queue: Promise<unknown> = Promise.resolve();
  function nested<T>(work: (tx: Tx) => PromiseLike<T>): Promise<T> {
    const result = queue.then(async () => {
      await tx.rows('savepoint nested');
      try {
        return await work(uncommitted);
      } catch (fault) {
        await tx.rows('rollback to nested');
        throw fault;
      } finally {
        await tx.rows('release nested');
        await tx.rows('reset role');
      }
    });
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    transaction: nested,
    statement: nested,
    mark: () => tx.rows('savepoint mark'),
    undo: () => tx.rows('rollback to mark'),
    /** Goes back to the mark before the last one. */
    unmark: () => tx.rows('release mark').then(() => tx.rows('rollback to mark')),
    async close() {
      finish();
      await finished;
      await real.close();
    },
  };
}
