/** Two things that a rule would let go together. */
export type Candidate<Left, Right = Left> = readonly [Left, Right];

/** Takes each candidate, in order, whose two sides are still free. */
export function firstFree<Left, Right>(
  candidates: readonly Candidate<Left, Right>[],
): Candidate<Left, Right>[] {
  const taken = new Set<Left | Right>();
  return candidates.filter(([left, right]) => {
    if (taken.has(left) || taken.has(right)) return false;
    taken.add(left).add(right);
    return true;
  });
}

interface Option<Left, Right> {
  left: Left;
  right: Right;
  cost: number;
}

/**
 * The most one-to-one matches, and among those the lowest total cost. Lefts join one at a time,
 * each along the cheapest chain of swaps, which keeps the matching optimal after every step.
 * Costs are integers; ties go by the order of the candidates.
 */
export function bestMatching<Left, Right>(
  candidates: readonly Candidate<Left, Right>[],
  costOf: (left: Left, right: Right) => number,
): Candidate<Left, Right>[] {
  type Step = Option<Left, Right>;
  const optionsOf = new Map<Left, Step[]>();
  for (const [left, right] of candidates) {
    const options = optionsOf.get(left) ?? [];
    options.push({ left, right, cost: costOf(left, right) });
    optionsOf.set(left, options);
  }
  const byLeft = new Map<Left, Step>();
  const byRight = new Map<Right, Step>();

  for (const newcomer of optionsOf.keys()) {
    const reached = new Map<Right, { cost: number; step: Step }>();
    const queue = [{ left: newcomer, cost: 0 }];
    for (const from of queue) {
      for (const step of optionsOf.get(from.left) ?? []) {
        const cost = from.cost + step.cost;
        if (cost >= (reached.get(step.right)?.cost ?? Infinity)) continue;
        reached.set(step.right, { cost, step });
        const holder = byRight.get(step.right);
        if (holder) queue.push({ left: holder.left, cost: cost - holder.cost });
      }
    }

    // A chain ends on a free right, which adds a match, or else by leaving out a dearer left.
    let end: { step?: Step; isFree: boolean; cost: number } = { isFree: false, cost: 0 };
    for (const [right, { cost, step }] of reached) {
      const holder = byRight.get(right);
      const other = { step, isFree: !holder, cost: cost - (holder?.cost ?? 0) };
      if (other.isFree === end.isFree ? other.cost < end.cost : other.isFree) end = other;
    }

    const leftOut = end.step && byRight.get(end.step.right);
    if (leftOut) byLeft.delete(leftOut.left);
    for (let step = end.step; step;) {
      const vacated: Step | undefined = byLeft.get(step.left);
      byLeft.set(step.left, step);
      byRight.set(step.right, step);
      step = vacated && reached.get(vacated.right)?.step;
    }
  }
  return [...byLeft.values()].map(({ left, right }) => [left, right]);
}
