import { useAction } from '@Hooks/useAction';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { type Coordinates, formatCoordinates } from '@planner/core/route/coordinates';
import { pastedCoordinatesSchema } from '@planner/core/route/pastedCoordinates';
import { placeAddress } from '@Stores/places';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './Form/fields';

const formSchema = z.object({ point: pastedCoordinatesSchema });

interface Props {
  address: string;
  coordinates: Coordinates | null;
  /** Called once the point, or its removal, is remembered for the address. */
  onPlaced?: (coordinates: Coordinates | null) => void;
  onClose: () => void;
  /** Other ways to give the point. */
  children?: ReactNode;
}

export function CoordinatesDialog({ address, coordinates, onPlaced, onClose, children }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { point: coordinates ? formatCoordinates(coordinates) : '' });

  async function place(point: Coordinates | null) {
    await placeAddress(address, point);
    onPlaced?.(point);
    onClose();
  }

  const save = form.submit(({ point }) => place(point));
  const removal = useAction(() => place(null));

  return (
    <Dialog title={t('route.whereIsIt')} onClose={onClose}>
      <AppText tone="muted" centered>
        {address}
      </AppText>
      <TextField
        control={form.control}
        name="point"
        label={t('route.coordinates')}
        hint={t('route.coordinatesHint')}
        placeholder="40.4168, -3.7038"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <Button label={t('route.saveCoordinates')} onPress={save} />
      {children}
      {coordinates && (
        <Button variant="text" isDestructive label={t('route.removePin')} onPress={removal.run} />
      )}
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
