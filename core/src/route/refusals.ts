import type { RefusalWordings } from '../refusals/wording';

export const routeRefusals = {
  placeAddressRequired: {
    status: 400,
    en: 'Enter the address first.',
    es: 'Escribe primero la dirección.',
  },
  coordinatesUnreadable: {
    status: 400,
    en: 'Enter a latitude and a longitude, such as 40.4168, -3.7038, or paste a map link.',
    es: 'Escribe una latitud y una longitud, como 40.4168, -3.7038, o pega un enlace de mapa.',
  },
  coordinatesOutOfRange: {
    status: 400,
    en: 'Latitude comes first, from -90 to 90, then longitude, from -180 to 180.',
    es: 'Primero va la latitud, de -90 a 90, y luego la longitud, de -180 a 180.',
  },
  linkHasNoCoordinates: {
    status: 400,
    en: 'This link has no coordinates in it. In your maps app, press and hold the place, then copy the numbers.',
    es: 'Este enlace no contiene coordenadas. En tu app de mapas, mantén pulsado el lugar y copia los números.',
  },
} satisfies RefusalWordings;
