import { Button } from '@Components/Button';
import { Dialog } from '@Components/Dialog';
import { Labelled } from '@Components/Form/FieldFrame';
import { CheckField, TextField } from '@Components/Form/fields';
import { Icon } from '@Components/Icon';
import { Inline } from '@Components/Stack';
import { Tappable } from '@Components/Tappable';
import { textOn } from '@Constants/colorContrast';
import { RADIUS, SIZE } from '@Constants/Theme';
import { type NamedType, useActivityTypes } from '@Hooks/useActivityTypes';
import { useTranslation } from '@Hooks/useTranslation';
import { useZodForm } from '@Hooks/useZodForm';
import { typeFieldsSchema } from '@planner/core/schedule/activityType';
import { TYPE_COLORS } from '@planner/core/schedule/defaultTypes';
import { diffFields } from '@planner/core/sync/fieldChanges';
import { newId } from '@Services/ids';
import { commitEdit } from '@Stores/edits';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

const COLOR_NAMES = Object.keys(TYPE_COLORS) as (keyof typeof TYPE_COLORS)[];
const formSchema = typeFieldsSchema.extend({ isVisit: z.boolean() });

interface Props {
  /** Leave it out to create one. */
  type?: NamedType;
  onCreated?: (id: string) => void;
  onClose: () => void;
}

export function TypeDialog({ type, onCreated, onClose }: Props) {
  const { t } = useTranslation();
  const { types } = useActivityTypes();
  const unusedColor = Object.values(TYPE_COLORS).find((color) =>
    types.every((other) => other.color !== color),
  );
  const form = useZodForm(formSchema, {
    name: type?.name ?? '',
    color: type?.color ?? unusedColor ?? TYPE_COLORS.grey,
    isVisit: false,
  });
  const { control } = form;
  const chosen = useWatch({ control, name: 'color' });

  const save = form.submit(async ({ isVisit, ...fields }) => {
    if (type) {
      await commitEdit({
        action: 'activityType.update',
        id: type.id,
        changes: diffFields(type, fields),
      });
    } else {
      const id = newId();
      await commitEdit({
        action: 'activityType.create',
        id,
        fields: { ...fields, kind: isVisit ? 'visit' : 'general' },
      });
      onCreated?.(id);
    }
    onClose();
  });

  return (
    <Dialog title={t(type ? 'schedule.types.edit' : 'schedule.types.new')} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('schedule.types.name')}
        tint={chosen}
        autoFocus={!type}
        onSubmitEditing={save}
      />
      <Labelled label={t('schedule.types.color')}>
        <Inline wrap gap="xs" role="radiogroup" aria-label={t('schedule.types.color')}>
          {COLOR_NAMES.map((name) => {
            const color = TYPE_COLORS[name];
            return (
              <Tappable
                key={name}
                role="radio"
                label={t(`schedule.types.colors.${name}`)}
                aria-checked={color === chosen}
                onPress={() => form.setValue('color', color)}
                style={[styles.swatch, { backgroundColor: color }]}
              >
                {color === chosen && <Icon name="checkmark" color={textOn(color)} />}
              </Tappable>
            );
          })}
        </Inline>
      </Labelled>
      {!type && (
        <CheckField
          control={control}
          name="isVisit"
          label={t('schedule.types.isVisit')}
          tint={chosen}
        />
      )}
      <Button label={t('common.save')} tint={chosen} onPress={save} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
