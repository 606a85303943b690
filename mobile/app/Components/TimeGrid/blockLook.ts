import type { IconName } from '@Components/Icon';

export interface BlockLook {
  title: string;
  /** Stands in for the title in a narrow block, where it says more. */
  narrowTitle?: string | null;
  /** Lines under the title, drawn as far as there is room. */
  details: readonly string[];
  /** What a screen reader says. */
  label: string;
  color: string;
  /** `faded` is for what is done or not sent yet, and `dashed` for what waits for an answer. */
  finish: 'solid' | 'faded' | 'dashed';
  /** Marks beside the title. A narrow block draws only the first. */
  icons: readonly IconName[];
  isClashing?: boolean;
  hasGrip?: boolean;
}
