import { Icon } from '@Components/Icon';
import { Tappable } from '@Components/Tappable';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useSheet } from '@Hooks/useSheet';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import type { Day } from '@planner/core/time/days';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { offerAddShortcut } from '@Services/launcherShortcut';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import useLatestCallback from 'use-latest-callback';

import { TAB_ICONS, type TabName, type TabParams } from '../tabs';
import { AddChooser } from './AddChooser';
import { SyncPill } from './SyncPill';
import { TabButton } from './TabButton';

const RAISE = 22;
const NOTCH_WIDTH = 110;
const NOTCH = `M0 0C22 0 15 46 55 46S88 0 ${NOTCH_WIDTH} 0V${SIZE.tabBar}H0Z`;
const ADD_SLOT_WIDTH = SIZE.addButton + SPACE.sm;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const current = state.routes[state.index];
  const calendarParams: TabParams['Calendar'] =
    current?.name === 'Calendar' ? current.params : undefined;
  const show = useLatestCallback((name: TabName) =>
    navigation.navigate(name, state.routes.find((route) => route.name === name)?.params),
  );
  const shownDay = useLatestCallback(() => calendarParams?.date);
  return <Bar current={current?.name} bottom={insets.bottom} onTab={show} shownDay={shownDay} />;
}

interface BarProps {
  current: string | undefined;
  bottom: number;
  onTab: (name: TabName) => void;
  shownDay: () => Day | undefined;
}

/** The navigator draws its tab bar on every navigation, and few of them change it. */
const Bar = memo(function Bar({ current, bottom, onTab, shownDay }: BarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const chooser = useSheet();

  useEffect(() => offerAddShortcut(t('common.add'), chooser.open), [t, chooser.open]);

  const tabs = (Object.keys(TAB_ICONS) as TabName[]).map((name) => (
    <TabButton key={name} name={name} isCurrent={name === current} onPress={onTab} />
  ));

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.shape}>
        <View style={[styles.wing, styles.leftWing]} />
        <Svg width={NOTCH_WIDTH} height={SIZE.tabBar}>
          <Path d={NOTCH} fill={colors.tabBar} />
        </Svg>
        <View style={[styles.wing, styles.rightWing]} />
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, 2)}
        <View style={styles.addSlot} />
        {tabs.slice(2)}
      </View>
      <View style={[styles.homeBar, { height: bottom }]} />
      <Tappable label={t('common.add')} onPress={chooser.open} style={styles.add}>
        <Icon name="add" size="large" color={colors.onFill} />
      </Tappable>
      <SyncPill bottom={bottom + SIZE.tabBar} />
      <AddChooser sheet={chooser} shownDay={shownDay} />
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  frame: { marginTop: -RAISE, paddingTop: RAISE, pointerEvents: 'box-none' },
  shape: { position: 'absolute', top: RAISE, left: 0, right: 0, flexDirection: 'row' },
  // The wings overlap the notch by a line, so that no seam shows at fractional widths.
  wing: { flex: 1, backgroundColor: colors.tabBar },
  leftWing: { marginRight: -SIZE.line, borderTopLeftRadius: RADIUS.sheet },
  rightWing: { marginLeft: -SIZE.line, borderTopRightRadius: RADIUS.sheet },
  tabs: {
    height: SIZE.tabBar,
    width: '100%',
    maxWidth: SIZE.readableWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  addSlot: { width: ADD_SLOT_WIDTH },
  homeBar: { backgroundColor: colors.tabBar },
  add: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: SIZE.addButton,
    height: SIZE.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    boxShadow: `0 0 14px ${colors.glow}`,
  },
}));
