import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { IconButton } from '@Components/IconButton';
import { IconTile } from '@Components/IconTile';
import { QueuedMark } from '@Components/QueuedMark';
import { iconOf } from '@Components/Schedule/kindIcons';
import { TypeDialog } from '@Components/Schedule/TypeDialog';
import { Screen } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { Tappable } from '@Components/Tappable';
import { showToast } from '@Components/toast';
import { SPACE } from '@Constants/Theme';
import { useAction } from '@Hooks/useAction';
import { type NamedType, useActivityTypes } from '@Hooks/useActivityTypes';
import { useQueuedIds } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';
import { Refusal } from '@planner/core/refusals/refusal';
import { hasAddress } from '@planner/core/schedule/activityType';
import { choose, confirm } from '@Stores/dialogs';
import { commitEdit, previewEdit } from '@Stores/edits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

const deletion = (id: string, reassignTo: string | null) =>
  ({ action: 'activityType.delete', id, reassignTo }) as const;

const isInUse = (id: string) =>
  previewEdit(deletion(id, null)).then(
    () => false,
    (fault: unknown) => {
      if (fault instanceof Refusal && fault.code === 'typeInUse') return true;
      throw fault;
    },
  );

export default function TypesScreen() {
  const { t } = useTranslation();
  const { types } = useActivityTypes();
  const queuedIds = useQueuedIds();
  const [editing, setEditing] = useState<{ type?: NamedType } | null>(null);

  const remove = useAction(async ({ id, name }: NamedType) => {
    const title = t('schedule.types.deleteTitle', { name });
    let heir: string | null = null;
    if (await isInUse(id)) {
      const choices = types
        .filter((other) => other.id !== id)
        .map((other) => ({
          value: other.id,
          label: t('schedule.types.moveTo', { name: other.name }),
        }));
      heir = await choose({ title, message: t('schedule.types.reassign'), choices });
      if (!heir) return;
    } else if (!(await confirm({ title, isDestructive: true }))) return;
    await commitEdit(deletion(id, heir));
    showToast(t('schedule.types.deleted'));
  });

  return (
    <Screen
      title={t('schedule.types.title')}
      footer={<Button icon="add" label={t('schedule.types.new')} onPress={() => setEditing({})} />}
    >
      <AppText variant="small" tone="muted">
        {t('schedule.types.hint')}
      </AppText>
      <Stack>
        {types.map((type) => (
          <Card key={type.id} tint={type.color} style={styles.card}>
            <Tappable
              label={type.name}
              aria-label={undefined}
              onPress={() => setEditing({ type })}
              style={styles.head}
            >
              <IconTile icon={iconOf(type.kind, type.id)} tint={type.color} />
              <Stack gap="xxs" fill>
                <AppText variant="strong">{type.name}</AppText>
                {hasAddress(type.kind) && (
                  <AppText variant="small" tone="muted">
                    {t('schedule.types.visitHint')}
                  </AppText>
                )}
                {queuedIds.has(type.id) && <QueuedMark />}
              </Stack>
            </Tappable>
            {types.length > 1 && (
              <IconButton
                icon="trash-outline"
                tone="muted"
                label={`${t('common.delete')}: ${type.name}`}
                onPress={() => remove.run(type)}
              />
            )}
          </Card>
        ))}
      </Stack>
      {editing && <TypeDialog type={editing.type} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  head: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
