import { defineEdit } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';
import { userText } from '../text/userText';
import { coordinatesSchema } from './coordinates';
import { findPlace } from './place';

const addressSchema = userText(200, 'addressTooLong').regex(/[^\s.,]/, 'placeAddressRequired');

/** `id` is used only if the address is new, so two devices that place it end with one row. */
const rememberPlace = defineEdit(
  'place.remember',
  { id: idSchema, address: addressSchema, ...coordinatesSchema.shape },
  async ({ id, address, lat, lng }, book) => {
    const known = findPlace(await book.list('places'), address);
    if (known) book.update('places', known, { address, lat, lng });
    else book.insert('places', { id, address, lat, lng });
  },
);

const forgetPlace = defineEdit(
  'place.forget',
  { address: addressSchema },
  async ({ address }, book) => {
    const known = findPlace(await book.list('places'), address);
    if (known) book.remove('places', known);
  },
);

export const routeEdits = [rememberPlace, forgetPlace] as const;
