import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Chip } from '@Components/Chip';
import type { IconName } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { IconTile } from '@Components/IconTile';
import { roomFor } from '@Components/Money/roomFor';
import { QueuedMark } from '@Components/QueuedMark';
import type { Option } from '@Components/Segmented';
import { Inline, Stack } from '@Components/Stack';
import { SPACE } from '@Constants/Theme';
import { useTranslation } from '@Hooks/useTranslation';
import { StyleSheet } from 'react-native';

const MIN_NAME_WIDTH = 110;

interface Props {
  name: string;
  icon: IconName;
  tint: string;
  isQueued: boolean;
  subcategories: readonly Option<string>[];
  /** With a subcategory's id, or with none for the category itself. */
  onEdit: (id?: string) => void;
  onAdd: () => void;
}

export function CategoryCard({ name, icon, tint, isQueued, subcategories, onEdit, onAdd }: Props) {
  const { t } = useTranslation();
  return (
    <Card tint={tint} style={styles.card}>
      <Inline wrap gap="xxs">
        <IconTile icon={icon} tint={tint} />
        <Stack gap="xxs" style={[styles.name, roomFor(MIN_NAME_WIDTH)]}>
          <AppText variant="strong">{name}</AppText>
          {isQueued && <QueuedMark />}
        </Stack>
        <IconButton icon="add" label={t('money.categories.addUnder', { name })} onPress={onAdd} />
        <IconButton
          icon="create-outline"
          label={t('money.categories.editNamed', { name })}
          onPress={onEdit}
        />
      </Inline>
      {subcategories.length > 0 && (
        <Inline wrap gap="xs">
          {subcategories.map(({ value, label }) => (
            <Chip key={value} icon="create-outline" label={label} onPress={() => onEdit(value)} />
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, gap: SPACE.xxs },
  name: { paddingLeft: SPACE.sm },
});
