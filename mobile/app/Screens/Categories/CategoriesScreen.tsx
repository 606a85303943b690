import { Button } from '@Components/Button';
import { categoryLook } from '@Components/Money/categoryLook';
import { categoryOptions } from '@Components/Money/categoryOptions';
import { KindSwitch } from '@Components/Money/KindSwitch';
import { listStyles, Screen } from '@Components/Screen';
import { useParams } from '@Hooks/useAppNavigation';
import { useCategoryIndex } from '@Hooks/useLedger';
import { useQueuedIds, useRefusedEdit } from '@Hooks/useReplica';
import { useTranslation } from '@Hooks/useTranslation';
import type { CategoryKind } from '@planner/core/money/category';
import { newId } from '@Services/ids';
import { rowsOfEntry } from '@Stores/replica/outboxEntry';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { CategoryCard } from './Components/CategoryCard';
import { CategoryDialog, type CategoryDraft } from './Components/CategoryDialog';

export default function CategoriesScreen() {
  const { t } = useTranslation();
  const index = useCategoryIndex();
  const queuedIds = useQueuedIds();
  const refused = useRefusedEdit(useParams<'Categories'>().fixKey);
  const [typed] = refused ? rowsOfEntry(refused, 'categories') : [];
  const [kind, setKind] = useState<CategoryKind>(typed?.kind ?? 'expense');
  const [draft, setDraft] = useState<CategoryDraft | undefined>(
    typed && { ...typed, fixKey: refused?.key },
  );

  const add = (parentId: string | null) => setDraft({ id: newId(), name: '', kind, parentId });

  return (
    <Screen
      title={t('money.categories.title')}
      scrolls={false}
      top={<KindSwitch label={t('money.categories.kind')} value={kind} onChange={setKind} />}
      footer={<Button icon="add" label={t('money.categories.add')} onPress={() => add(null)} />}
    >
      <FlatList
        data={categoryOptions(index, kind)}
        initialNumToRender={4}
        windowSize={3}
        maxToRenderPerBatch={6}
        keyExtractor={({ value }) => value}
        contentContainerStyle={listStyles.content}
        renderItem={({ item: { value: id, label: name } }) => (
          <CategoryCard
            {...categoryLook(id, index)}
            name={name}
            isQueued={queuedIds.has(id)}
            subcategories={categoryOptions(index, kind, id)}
            onEdit={(chosenId = id) => setDraft(index.get(chosenId))}
            onAdd={() => add(id)}
          />
        )}
      />
      {draft && <CategoryDialog draft={draft} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}
