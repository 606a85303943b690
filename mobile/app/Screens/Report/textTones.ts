export const TEXT_TONES = { plain: undefined, good: 'success', bad: 'danger' } as const;
