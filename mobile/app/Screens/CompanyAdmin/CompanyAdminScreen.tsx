import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { Segmented } from '@Components/Segmented';
import { useAppNavigation, useParams } from '@Hooks/useAppNavigation';
import { useToday } from '@Hooks/useNow';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';
import { isAdmin } from '@planner/core/companies/membership';
import { daySchema } from '@planner/core/time/days';

import { AssignmentList } from './Components/AssignmentList';
import { InviteButton } from './Components/InviteButton';
import { MemberList } from './Components/MemberList';
import { TeamSchedule } from './Components/TeamSchedule';

const VIEWS = ['assignments', 'schedule', 'members'] as const;

export default function CompanyAdminScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { companyId, ...params } = useParams<'CompanyAdmin'>();
  const date = daySchema.safeParse(params.date).data ?? today;
  const view = VIEWS.find((name) => name === params.view) ?? 'assignments';
  const own = useRows('memberships').rows.find((link) => link.companyId === companyId);

  if (!own || !isAdmin(own)) {
    return (
      <Screen title={t('companies.admin.title')}>
        <EmptyState
          drawing="lock"
          title={t('companies.admin.notAdmin')}
          hint={t('companies.admin.notAdminHint')}
        />
      </Screen>
    );
  }

  const assign = () => navigation.navigate('AssignmentEditor', { companyId });
  const footers = {
    assignments: <Button icon="add" label={t('companies.assign')} onPress={assign} />,
    schedule: null,
    members: <InviteButton companyId={companyId} />,
  };
  return (
    <Screen
      title={own.companyName}
      scrolls={false}
      wide={view === 'schedule'}
      footer={footers[view]}
      right={
        view === 'schedule' &&
        date !== today && (
          <Button
            compact
            variant="text"
            label={t('common.today')}
            onPress={() => navigation.setParams({ date: today })}
          />
        )
      }
      top={
        <Segmented
          label={t('companies.admin.title')}
          options={VIEWS.map((value) => ({ value, label: t(`companies.admin.views.${value}`) }))}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
      }
    >
      {view === 'assignments' && <AssignmentList companyId={companyId} />}
      {view === 'schedule' && (
        <TeamSchedule
          companyId={companyId}
          day={date}
          unit={params.unit === 'week' ? 'week' : 'day'}
        />
      )}
      {view === 'members' && <MemberList own={own} />}
    </Screen>
  );
}
