import { defineTable } from '../sync/defineTable';
import { placeSchema } from './place';

export const routeTables = { places: defineTable(placeSchema) };
