import { type Basis, BasisSwitch } from '@Components/Comparison/BasisSwitch';
import { ComparisonLines } from '@Components/Comparison/ComparisonLines';
import { paramsOfScope } from '@Components/Comparison/scopeParams';
import { useOnBasis } from '@Components/Comparison/useOnBasis';
import { Deferred } from '@Components/Deferred';
import { KindSwitch } from '@Components/Money/KindSwitch';
import { Section } from '@Components/Section';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTranslation } from '@Hooks/useTranslation';
import type { Scope } from '@planner/core/money/entries';
import type { MonthLedger } from '@planner/core/money/summarizeMonth';
import { useState } from 'react';

export function WhatChanged({ ledger }: { ledger: MonthLedger }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [scope, setScope] = useState<Scope>({ kind: 'expense' });
  const [basis, setBasis] = useState<Basis>('whole');
  const compared = useOnBasis(ledger, basis);
  const { month, previousMonth, throughDay } = compared.summary;
  return (
    <Section
      title={t('money.comparison.title')}
      right={
        <KindSwitch
          compact
          label={t('money.comparison.side')}
          value={scope.kind}
          onChange={(kind) => setScope({ kind })}
        />
      }
    >
      {throughDay !== null && (
        <BasisSwitch previousMonth={previousMonth} value={basis} onChange={setBasis} />
      )}

      <Deferred>
        <ComparisonLines
          {...compared}
          scope={scope}
          onOpen={(inner) =>
            navigation.navigate('Comparison', { month, basis, ...paramsOfScope(inner) })
          }
        />
      </Deferred>
    </Section>
  );
}
