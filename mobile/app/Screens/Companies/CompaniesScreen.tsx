import { Button } from '@Components/Button';
import { Deferred } from '@Components/Deferred';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useToday } from '@Hooks/useNow';
import { useProfile } from '@Hooks/useProfile';
import { useRows } from '@Hooks/useRows';
import { useTranslation } from '@Hooks/useTranslation';
import { mayUseCompanies } from '@planner/core/companies/membership';
import { useState } from 'react';

import { CodeForm } from './Components/CodeForm';
import { CompanyCard } from './Components/CompanyCard';
import { CreateCompanyDialog } from './Components/CreateCompanyDialog';
import { LatestUpdates } from './Components/LatestUpdates';
import { Unanswered } from './Components/Unanswered';

export default function CompaniesScreen() {
  const { t } = useTranslation();
  const isAdult = mayUseCompanies(useProfile(), useToday());
  return (
    <Screen title={t('common.tabs.Companies')}>
      {isAdult ? (
        <Companies />
      ) : (
        <EmptyState
          drawing="lock"
          title={t('companies.adultsOnly')}
          hint={t('companies.adultsOnlyHint')}
        />
      )}
    </Screen>
  );
}

function Companies() {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const memberships = [...useRows('memberships').rows].sort((a, b) => a.joinedAt - b.joinedAt);
  return (
    <>
      <Unanswered />
      {memberships.length === 0 ? (
        <EmptyState drawing="company" title={t('companies.none')} hint={t('companies.noneHint')} />
      ) : (
        <Section title={t('companies.linked')}>
          {memberships.map((membership) => (
            <CompanyCard key={membership.id} membership={membership} />
          ))}
        </Section>
      )}
      <CodeForm />
      <Button
        variant="outlined"
        icon="business-outline"
        label={t('companies.create.title')}
        onPress={() => setIsCreating(true)}
      />
      <Deferred>
        <LatestUpdates />
      </Deferred>
      {isCreating && <CreateCompanyDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
