import { defineEdit } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';
import { userText } from '../text/userText';
import { coordinatesSchema } from './coordinates';
import { findPlace } from './place';

const addressSchema = userText(200, 'addressTooLong').regex(/[^\s.,]/, 'placeAddressRequired');

/** `id` is used only if the address is new, so two devices that place it end with one row. */
const setPlace = defineEdit(
  'place.set',
  { id: idSchema, address: addressSchema, coordinates: coordinatesSchema.nullable() },
  async ({ id, address, coordinates }, book) => {
    const fields = { address, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null };
    const known = findPlace(await book.list('places'), address);
    if (known) book.update('places', known, fields);
    else book.insert('places', { id, ...fields });
  },
);

export const routeEdits = [setPlace] as const;
