import { Button } from '@Components/Button';
import { showToast } from '@Components/toast';
import { useAction } from '@Hooks/useAction';
import { useTranslation } from '@Hooks/useTranslation';
import type { Report } from '@planner/core/report/report';
import { printReport, saveReport, shareReport } from '@Services/reportFile';
import { StyleSheet } from 'react-native';

const WAYS = {
  save: { icon: 'download-outline', send: saveReport },
  share: { icon: 'share-outline', send: shareReport },
  print: { icon: 'print-outline', send: printReport },
} as const;

interface Props {
  way: keyof typeof WAYS;
  /** Missing while the month loads. */
  build?: () => Report;
}

export function ExportButton({ way, build }: Props) {
  const { t } = useTranslation();
  const { icon, send } = WAYS[way];
  const { run, isBusy } = useAction(async () => {
    const report = build?.();
    if (report && (await send(report)) === 'saved') {
      showToast(t('report.saved', { file: report.fileName }));
    }
  });
  return (
    <Button
      label={t(`report.${way}`)}
      icon={icon}
      variant={way === 'share' ? 'filled' : 'outlined'}
      compact
      disabled={!build}
      isBusy={isBusy}
      onPress={run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
