import { EmptyState } from '@Components/EmptyState';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { Screen } from '@Components/Screen';
import { useTranslation } from '@Hooks/useTranslation';

import { EntryForm } from './Components/EntryForm';
import { useEntryDraft } from './hooks/useEntryDraft';

export default function TransactionEditorScreen() {
  const { t } = useTranslation();
  const draft = useEntryDraft();
  if (typeof draft === 'object') return <EntryForm draft={draft} />;
  return (
    <Screen title={t('money.list.title')}>
      {draft ? <EmptyState drawing="problem" title={t('money.editor.gone')} /> : <MonthLoading />}
    </Screen>
  );
}
