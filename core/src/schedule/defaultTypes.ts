import type { Language } from '../account/language';
import type { Book } from '../sync/book';
import { foldText } from '../text/userText';
import type { ActivityKind, ActivityType } from './activityType';

/** The colours offered for a type. */
export const TYPE_COLORS = {
  blue: '#4A66F0',
  green: '#12855A',
  orange: '#F5A623',
  pink: '#CC3A82',
  violet: '#8552E0',
  cyan: '#22B8CF',
  coral: '#F2695C',
  lime: '#8BC34A',
  yellow: '#E6C229',
  brown: '#96683F',
  teal: '#0B7F8C',
  grey: '#667085',
};

const DEFAULT_TYPES = [
  { id: 'work', kind: 'general', color: TYPE_COLORS.blue, en: 'Work', es: 'Trabajo' },
  { id: 'visit', kind: 'visit', color: TYPE_COLORS.green, en: 'Visit', es: 'Visita' },
  { id: 'study', kind: 'general', color: TYPE_COLORS.orange, en: 'Study', es: 'Estudio' },
  { id: 'personal', kind: 'general', color: TYPE_COLORS.pink, en: 'Personal', es: 'Personal' },
] as const;

export function addDefaultTypes(book: Book): void {
  for (const { id, kind, color } of DEFAULT_TYPES) {
    book.insert('activityTypes', { id, name: null, color, kind });
  }
}

/** A default type's name follows the language until it is renamed. */
export const typeName = ({ id, name }: ActivityType, language: Language): string =>
  name ?? DEFAULT_TYPES.find((type) => type.id === id)?.[language] ?? id;

/** The default types in their fixed order, then the user's own by name. */
export function sortTypes(types: readonly ActivityType[]): ActivityType[] {
  const sortKey = ({ id, name }: ActivityType) => {
    const place = DEFAULT_TYPES.findIndex((type) => type.id === id);
    return place < 0 ? `z${foldText(name ?? '')}` : String(place);
  };
  return [...types].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

/** The type that a new activity of this kind starts with. The last type cannot be deleted. */
export function typeForKind(types: readonly ActivityType[], kind: ActivityKind): ActivityType {
  const sorted = sortTypes(types);
  return sorted.find((type) => type.kind === kind) ?? (sorted[0] as ActivityType);
}
