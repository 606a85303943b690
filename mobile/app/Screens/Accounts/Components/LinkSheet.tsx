import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { ListCard } from '@Components/ListCard';
import { Loading } from '@Components/Loading';
import { Sheet } from '@Components/Sheet';
import { useIsOnline } from '@Hooks/useReplica';
import type { SheetControl } from '@Hooks/useSheet';
import { useTranslation } from '@Hooks/useTranslation';
import { errorMessage } from '@Locales/errorMessage';
import {
  SAMPLE_BANK_NAMES,
  type SampleBankId,
  sampleBankIdSchema,
} from '@planner/core/bank/sampleScript';
import { newId } from '@Services/ids';
import { api } from '@Stores/api';
import { syncNow } from '@Stores/edits';
import { useMutation } from '@tanstack/react-query';

const SAMPLE_ICONS = { everyday: 'business', travel: 'globe', empty: 'flask' } as const;

export function LinkSheet({ control }: { control: SheetControl }) {
  const { t } = useTranslation();
  return (
    <Sheet control={control} title={t('bank.link.action')}>
      <Banner
        icon="lock-closed"
        title={t('bank.link.readOnlyTitle')}
        message={t('bank.link.readOnly')}
      />
      <SampleBanks onLinked={control.close} />
    </Sheet>
  );
}

function SampleBanks({ onLinked }: { onLinked: () => unknown }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const link = useMutation({
    mutationFn: (grant: SampleBankId) => api.bank.link({ id: newId(), grant }).then(syncNow),
    onSuccess: onLinked,
  });
  if (link.isPending) return <Loading />;
  return (
    <>
      {link.error ? (
        <Banner tone="danger" message={errorMessage(link.error)} />
      ) : (
        !isOnline && (
          <Banner tone="warning" icon="cloud-offline" message={t('bank.offline.title')} />
        )
      )}
      {sampleBankIdSchema.options.map((id) => (
        <ListCard
          key={id}
          icon={SAMPLE_ICONS[id]}
          title={SAMPLE_BANK_NAMES[id]}
          subtitle={t(`bank.link.samples.${id}`)}
          onPress={() => link.mutate(id)}
        />
      ))}
      <AppText variant="small" tone="muted" centered>
        {t('bank.link.sampleNotice')}
      </AppText>
    </>
  );
}
