import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { CoordinatesDialog } from '@Components/CoordinatesDialog';
import { Inline, Stack } from '@Components/Stack';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';
import { type Coordinates, formatCoordinates } from '@planner/core/route/coordinates';
import { type Addressed, coordinatesOf, suggestedPlaces } from '@planner/core/route/place';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextBox } from './TextBox';

const NOWHERE = { lat: null, lng: null };

interface Props {
  value: Addressed;
  onChange: (value: Addressed) => void;
  error?: string;
  tint?: string;
}

/** An address and its point on the map. An address that was placed before brings its point along. */
export function PlaceBox({ value, onChange, error, tint }: Props) {
  const { t } = useTranslation();
  const places = useRows('places').rows;
  const [isPlacing, setIsPlacing] = useState(false);
  const address = value.address ?? '';
  const coordinates = coordinatesOf(value, places);
  const suggestions = coordinates ? [] : suggestedPlaces(places, address);

  function setAddress(typed: string) {
    const known = coordinatesOf({ address: typed, ...NOWHERE }, places);
    onChange({ address: typed || null, ...(known ?? NOWHERE) });
  }

  const setPoint = (point: Coordinates | null) => onChange({ address, ...(point ?? NOWHERE) });

  return (
    <Stack gap="xs">
      <TextBox
        label={t('route.address')}
        icon="location-outline"
        autoComplete="street-address"
        value={address}
        onChange={setAddress}
        error={error}
        tint={tint}
      />
      {suggestions.length > 0 && (
        <Inline wrap gap="xs">
          {suggestions.map((place) => (
            <Chip
              key={place.id}
              icon="pin"
              label={place.address}
              onPress={() => setAddress(place.address)}
            />
          ))}
        </Inline>
      )}
      {!!address.trim() && (
        <Button
          compact
          variant="text"
          tint={tint}
          icon={coordinates ? 'pin' : 'add'}
          label={
            coordinates
              ? t('route.placedAt', { coordinates: formatCoordinates(coordinates) })
              : t('route.addCoordinates')
          }
          onPress={() => setIsPlacing(true)}
          style={styles.point}
        />
      )}
      {isPlacing && (
        <CoordinatesDialog
          address={address}
          coordinates={coordinates}
          onPlaced={setPoint}
          onClose={() => setIsPlacing(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ point: { alignSelf: 'flex-start' } });
