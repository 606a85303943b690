import { AppText } from '@Components/AppText';
import { IconTile } from '@Components/IconTile';
import { Sheet } from '@Components/Sheet';
import { Tappable } from '@Components/Tappable';
import { PALETTE, RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useLargeText } from '@Hooks/useLargeText';
import { useToday } from '@Hooks/useNow';
import { useRows } from '@Hooks/useRows';
import type { SheetControl } from '@Hooks/useSheet';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { USUAL_START_MIN } from '@planner/core/calendar/drag';
import { isAdmin } from '@planner/core/companies/membership';
import type { Day } from '@planner/core/time/days';
import { wallTimeOn } from '@planner/core/time/wallClock';
import { View } from 'react-native';

interface Props {
  sheet: SheetControl;
  /** The day that the calendar is showing, where a new activity starts. */
  shownDay: () => Day | undefined;
}

export function AddChooser({ sheet, shownDay }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet control={sheet} title={t('common.chooser.title')}>
      <Choices sheet={sheet} shownDay={shownDay} />
    </Sheet>
  );
}

function Choices({ sheet, shownDay }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const isLargeText = useLargeText();
  const today = useToday();
  const mayAssign = useRows('memberships').rows.some(isAdmin);
  function start() {
    const day = shownDay();
    return day && day !== today ? wallTimeOn(day, USUAL_START_MIN) : undefined;
  }
  const [blue, green, amber, pink, teal, violet] = PALETTE;

  const choices = [
    {
      name: 'activity',
      icon: 'calendar',
      tint: blue,
      open: () => navigate('ActivityEditor', { start: start() }),
    },
    {
      name: 'visit',
      icon: 'location',
      tint: teal,
      open: () => navigate('ActivityEditor', { start: start(), kind: 'visit' }),
    },
    {
      name: 'expense',
      icon: 'cart',
      tint: pink,
      open: () => navigate('TransactionEditor', { type: 'expense' }),
    },
    {
      name: 'income',
      icon: 'cash',
      tint: green,
      open: () => navigate('TransactionEditor', { type: 'income' }),
    },
    { name: 'bill', icon: 'receipt', tint: amber, open: () => navigate('BillEditor') },
    { name: 'assignment', icon: 'people', tint: violet, open: () => navigate('AssignmentEditor') },
  ] as const;

  return (
    <View style={styles.grid}>
      {choices
        .filter(({ name }) => name !== 'assignment' || mayAssign)
        .map(({ name, icon, tint, open }) => (
          <Tappable
            key={name}
            label={`${t(`common.chooser.${name}.title`)}, ${t(`common.chooser.${name}.hint`)}`}
            onPress={() => sheet.close().then(open)}
            style={[styles.card, isLargeText && styles.wholeRow]}
          >
            <IconTile icon={icon} tint={tint} round />
            <AppText variant="strong">{t(`common.chooser.${name}.title`)}</AppText>
            <AppText variant="small" tone="muted">
              {t(`common.chooser.${name}.hint`)}
            </AppText>
          </Tappable>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  wholeRow: { flexBasis: '100%' },
  card: {
    flexBasis: '45%',
    flexGrow: 1,
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.line,
    borderColor: colors.border,
  },
}));
