import { z } from 'zod';

import { coordinatesSchema, roundCoordinates } from './coordinates';
import { findLink, readMapLink } from './mapLinks';
import { readWrittenCoordinates } from './writtenCoordinates';

/** Coordinates as a person types them, or a map link that contains them. */
export const pastedCoordinatesSchema = z
  .string()
  .trim()
  .max(2000, 'textTooLong')
  .transform((text, context) => {
    const link = findLink(text);
    const found = link ? readMapLink(link) : readWrittenCoordinates(text);
    if (found) return roundCoordinates(found);
    context.addIssue(link ? 'linkHasNoCoordinates' : 'coordinatesUnreadable');
    return z.NEVER;
  })
  .refine((found) => coordinatesSchema.safeParse(found).success, 'coordinatesOutOfRange');
