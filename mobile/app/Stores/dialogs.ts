import { i18n } from '@Locales/i18n';
import { create } from 'zustand';

interface Question<Value extends string> {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; isDestructive?: boolean }[];
  cancelLabel?: string;
}

interface Dialogs {
  question: (Question<string> & { answer: (value: string | null) => void }) | null;
  /** Mounted hosts. The last one asks, since iOS shows a modal only from the topmost one. */
  hosts: string[];
}

export const useDialogs = create<Dialogs>(() => ({ question: null, hosts: [] }));

/** Asks the user to pick one choice. Gives null when they cancel. */
export async function choose<const Value extends string>(
  question: Question<Value>,
): Promise<Value | null> {
  useDialogs.getState().question?.answer(null);
  const picked = await new Promise<string | null>((resolve) => {
    const answer = (value: string | null) => {
      useDialogs.setState({ question: null });
      resolve(value);
    };
    useDialogs.setState({ question: { ...question, answer } });
  });
  return question.choices.find(({ value }) => value === picked)?.value ?? null;
}

type Confirmation = Omit<Question<string>, 'choices'> & {
  confirmLabel?: string;
  isDestructive?: boolean;
};

export async function confirm({ confirmLabel, isDestructive, ...question }: Confirmation) {
  const label = confirmLabel ?? i18n.t(isDestructive ? 'common.delete' : 'common.done');
  return (
    (await choose({ ...question, choices: [{ value: 'yes', label, isDestructive }] })) !== null
  );
}
