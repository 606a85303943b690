import { AppText } from '@Components/AppText';
import { IconTile } from '@Components/IconTile';
import { Sheet } from '@Components/Sheet';
import { Tappable } from '@Components/Tappable';
import { PALETTE, RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import type { SheetControl } from '@Hooks/useSheet';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function AddChooser({ sheet }: { sheet: SheetControl }) {
  const { t } = useTranslation();
  return (
    <Sheet control={sheet} title={t('common.chooser.title')}>
      <Choices closeSheet={sheet.close} />
    </Sheet>
  );
}

function Choices({ closeSheet }: { closeSheet: () => Promise<void> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const [blue, green, amber, pink, teal, violet] = PALETTE;

  const choices = [
    { name: 'activity', icon: 'calendar', tint: blue, open: () => navigate('ActivityEditor') },
    {
      name: 'visit',
      icon: 'location',
      tint: teal,
      open: () => navigate('ActivityEditor', { kind: 'visit' }),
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
      {choices.map(({ name, icon, tint, open }) => (
        <Tappable
          key={name}
          label={t(`common.chooser.${name}.title`)}
          accessibilityHint={t(`common.chooser.${name}.hint`)}
          onPress={() => closeSheet().then(open)}
          style={styles.card}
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
