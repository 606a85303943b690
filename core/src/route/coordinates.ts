import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90, 'coordinatesOutOfRange').max(90, 'coordinatesOutOfRange'),
  lng: z.number().min(-180, 'coordinatesOutOfRange').max(180, 'coordinatesOutOfRange'),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Six decimals are about ten centimetres. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

export const roundCoordinates = ({ lat, lng }: Coordinates): Coordinates => ({
  lat: rounded(lat),
  lng: rounded(lng),
});

/** With decimal points in every language, which is what map apps read. */
export const formatCoordinates = ({ lat, lng }: Coordinates, separator = ', '): string =>
  [lat, lng].map(rounded).join(separator);
