import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Dialog } from '@Components/Dialog';
import { useAction } from '@Hooks/useAction';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { formatInviteCode } from '@planner/core/companies/inviteCode';
import { type Role, roleSchema } from '@planner/core/companies/membership';
import { sendCompanyAction } from '@Stores/companyActions';
import { choose } from '@Stores/dialogs';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

interface Invite {
  code: string;
  role: Role;
  expiresAt: number;
}

export function InviteButton({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  const [invite, setInvite] = useState<Invite | null>(null);
  const generate = useAction(async () => {
    const role = await choose({
      title: t('companies.invite.whichRole'),
      choices: roleSchema.options.map((value) => ({ value, label: t(`companies.roles.${value}`) })),
    });
    if (role) setInvite({ role, ...(await sendCompanyAction('invite', { companyId, role })) });
  });

  return (
    <>
      <Button
        icon="key"
        label={t('companies.invite.generate')}
        isBusy={generate.isBusy}
        onPress={generate.run}
      />
      {invite && <CodeDialog {...invite} onClose={() => setInvite(null)} />}
    </>
  );
}

function CodeDialog({ code, role, expiresAt, onClose }: Invite & { onClose: () => void }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const [isCopied, setIsCopied] = useState(false);
  const shown = formatInviteCode(code);
  const copy = useAction(async () => setIsCopied(await setStringAsync(shown)));

  return (
    <Dialog title={t('companies.invite.title')} onClose={onClose}>
      <Card>
        <AppText variant="display" centered selectable tabular>
          {shown}
        </AppText>
        <AppText variant="small" tone="muted" centered>
          {t(`companies.roles.${role}`)}
        </AppText>
      </Card>
      <AppText variant="small" centered>
        {t('companies.invite.hint', { until: text.dateAndClock(expiresAt) })}
      </AppText>
      <Button
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={t(isCopied ? 'companies.invite.copied' : 'companies.invite.copy')}
        onPress={copy.run}
      />
      <Button variant="text" label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
