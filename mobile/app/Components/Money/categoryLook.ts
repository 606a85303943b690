import { BANK_MARK_ICONS } from '@Components/Bank/bankMarks';
import { PALETTE } from '@Constants/Theme';
import type { CategoryIndex } from '@planner/core/money/category';
import type { DefaultCategoryId } from '@planner/core/money/defaultCategories';
import type { Transaction } from '@planner/core/money/transaction';

import type { IconName } from '../Icon';

const [BLUE, GREEN, AMBER, PINK, CYAN, VIOLET, ORANGE, LIME, RED, SKY, BROWN, GREY] = PALETTE;

interface Look {
  icon: IconName;
  tint: string;
}

const DEFAULT_LOOKS = new Map<string, Look>(
  Object.entries({
    food: { icon: 'fast-food', tint: ORANGE },
    groceries: { icon: 'basket', tint: ORANGE },
    dining: { icon: 'restaurant', tint: ORANGE },
    transport: { icon: 'bus', tint: SKY },
    home: { icon: 'home', tint: BLUE },
    utilities: { icon: 'flash', tint: AMBER },
    health: { icon: 'medkit', tint: RED },
    shopping: { icon: 'bag-handle', tint: PINK },
    entertainment: { icon: 'film', tint: VIOLET },
    travel: { icon: 'airplane', tint: CYAN },
    education: { icon: 'school', tint: LIME },
    other: { icon: 'shapes', tint: BROWN },
    salary: { icon: 'briefcase', tint: GREEN },
    otherIncome: { icon: 'cash', tint: CYAN },
  } satisfies Record<DefaultCategoryId, Look>),
);

const tintFromId = (id: string) =>
  PALETTE[[...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % PALETTE.length] ?? GREY;

/** A category keeps one icon and colour on every screen. A subcategory has its parent's colour. */
export function categoryLook(id: string | null, categories: CategoryIndex): Look {
  const category = categories.get(id ?? '');
  if (!category) return { icon: 'help', tint: GREY };
  const own = DEFAULT_LOOKS.get(category.id);
  if (category.parentId === null) return own ?? { icon: 'pricetag', tint: tintFromId(category.id) };
  const parent = categoryLook(category.parentId, categories);
  return { icon: own?.icon ?? parent.icon, tint: parent.tint };
}

export function transactionLook(
  { categoryId, bank }: Transaction,
  categories: CategoryIndex,
): Look {
  return bank?.isTransfer
    ? { icon: BANK_MARK_ICONS.transfer, tint: GREY }
    : categoryLook(categoryId, categories);
}

/** The same colours, with any repeat swapped for one not in use, so that slices can be told apart. */
export function withoutRepeats(tints: readonly string[]): string[] {
  const spare = PALETTE.filter((tint) => !tints.includes(tint));
  return tints.map((tint, index) => (tints.indexOf(tint) < index ? (spare.shift() ?? tint) : tint));
}
