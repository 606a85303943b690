import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { useTranslation } from '@Hooks/useTranslation';

import { BillForm } from './Components/BillForm';
import { useBillDraft } from './hooks/useBillDraft';

export default function BillEditorScreen() {
  const { t } = useTranslation();
  const draft = useBillDraft();
  if (typeof draft === 'object') return <BillForm draft={draft} />;
  return (
    <Screen title={t('bills.title')}>
      <EmptyState drawing="problem" title={t('bills.editor.gone')} />
    </Screen>
  );
}
