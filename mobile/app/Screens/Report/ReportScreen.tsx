import { Checkbox } from '@Components/Form/Checkbox';
import { MonthLoading } from '@Components/Money/MonthLoading';
import { MonthSwitcher } from '@Components/MonthSwitcher';
import { listStyles, Screen } from '@Components/Screen';
import { Inline, Stack } from '@Components/Stack';
import { useShownMonth } from '@Hooks/useShownMonth';
import { useTranslation } from '@Hooks/useTranslation';
import type { ReportTable } from '@planner/core/report/report';
import { useDeferredValue, useState } from 'react';
import { FlatList } from 'react-native';

import { ExportButton } from './Components/ExportButton';
import { PreviewTable } from './Components/PreviewTable';
import { PreviewTotals } from './Components/PreviewTotals';
import { useReport } from './hooks/useReport';

export default function ReportScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useShownMonth();
  const [hasEntries, setHasEntries] = useState(true);
  const report = useReport(month);
  const tables = useDeferredValue<ReportTable[] | undefined>(report?.brief.tables, []);
  const build = report ? (hasEntries ? report.withEntries : () => report.brief) : undefined;

  return (
    <Screen
      title={t('report.title')}
      scrolls={false}
      top={<MonthSwitcher value={month} onChange={setMonth} />}
      footer={
        <Inline wrap>
          <ExportButton way="save" build={build} />
          <ExportButton way="print" build={build} />
          <ExportButton way="share" build={build} />
        </Inline>
      }
    >
      {report ? (
        <FlatList
          aria-label={t('report.preview')}
          role="region"
          tabIndex={0}
          data={tables}
          windowSize={3}
          initialNumToRender={1}
          maxToRenderPerBatch={1}
          ListHeaderComponent={
            <Stack>
              <PreviewTotals report={report.brief} />
              <Checkbox
                label={t('report.withEntries')}
                value={hasEntries}
                onChange={setHasEntries}
              />
            </Stack>
          }
          renderItem={({ item }) => <PreviewTable table={item} />}
          contentContainerStyle={listStyles.content}
        />
      ) : (
        <MonthLoading />
      )}
    </Screen>
  );
}
