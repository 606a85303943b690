import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Loading } from '@Components/Loading';
import { Screen } from '@Components/Screen';
import { useTranslation } from '@Hooks/useTranslation';
import { daySchema, monthSchema } from '@planner/core/time/days';
import { useNavigation } from '@react-navigation/native';
import { reportCrash } from '@Services/crashReports';
import { type ReactElement, Suspense } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { z } from 'zod';

import { Scene } from './Scene';

/** A link can hold anything, so params with these names are checked for every screen. */
const linkParamsSchema = z
  .object({
    date: daySchema,
    day: daySchema,
    month: monthSchema,
    start: z.iso.datetime({ local: true, precision: -1 }),
  })
  .partial()
  .optional();

function DeadEnd({ reason, onRetry }: { reason: 'crash' | 'badLink'; onRetry?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startOver = () => navigation.reset({ routes: [{ name: 'Tabs' }] });
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        drawing="problem"
        title={t(`common.${reason}.title`)}
        hint={t(`common.${reason}.hint`)}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      >
        <Button variant="text" label={t('common.backToCalendar')} onPress={startOver} />
      </EmptyState>
    </Screen>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return <DeadEnd reason="crash" onRetry={resetErrorBoundary} />;
}

/** Wraps each screen, so that a crash or a bad link stays within it and offers a way back. */
export function screenLayout({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}) {
  return (
    <Scene>
      {linkParamsSchema.safeParse(route.params).success ? (
        <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
          <Suspense fallback={<Loading />}>{children}</Suspense>
        </ErrorBoundary>
      ) : (
        <DeadEnd reason="badLink" />
      )}
    </Scene>
  );
}
