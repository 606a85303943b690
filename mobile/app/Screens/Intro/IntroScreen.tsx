import { LanguageTabs } from '@Components/Account/LanguageTabs';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Drawing } from '@Components/Drawing';
import { Screen } from '@Components/Screen';
import { Inline } from '@Components/Stack';
import { RADIUS, SIZE, SPACE } from '@Constants/Theme';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { themedStyles } from '@Hooks/useTheme';
import { useTranslation } from '@Hooks/useTranslation';
import { usePreferences } from '@Stores/preferences';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

const PAGES = ['calendar', 'company', 'wallet'] as const;
const MAX_HALO_SIZE = 240;
const MIN_HALO_SIZE = 70;
const ROOM_FOR_WORDS = 500;

export default function IntroScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);
  const [width, setWidth] = useState(0);
  const halo = Math.max(
    MIN_HALO_SIZE,
    Math.min(MAX_HALO_SIZE, useWindowDimensions().height - ROOM_FOR_WORDS),
  );
  const isLast = page === PAGES.length - 1;

  function leave(next: 'SignUp' | 'SignIn') {
    usePreferences.setState({ hasSeenIntro: true });
    navigation.replace(next);
  }

  return (
    <Screen
      title={t('common.appName')}
      scrolls={false}
      right={
        !isLast && (
          <Button
            variant="text"
            compact
            label={t('account.intro.skip')}
            onPress={() => leave('SignUp')}
          />
        )
      }
      top={<LanguageTabs />}
      footer={
        <>
          <Inline
            role="img"
            aria-label={t('account.intro.page', { page: page + 1, pages: PAGES.length })}
            gap="xs"
            style={styles.dots}
          >
            {PAGES.map((name, index) => (
              <View key={name} style={[styles.dot, index === page && styles.currentDot]} />
            ))}
          </Inline>
          <Button
            label={t(isLast ? 'account.intro.start' : 'account.intro.next')}
            onPress={() =>
              isLast ? leave('SignUp') : pager.current?.scrollTo({ x: (page + 1) * width })
            }
            style={styles.pill}
          />
          <Button
            variant="text"
            label={t('account.signUp.haveAccount')}
            onPress={() => leave('SignIn')}
          />
        </>
      }
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {width > 0 &&
          PAGES.map((name) => (
            <ScrollView
              key={name}
              tabIndex={0}
              style={{ width }}
              contentContainerStyle={styles.page}
            >
              <View style={[styles.halo, { width: halo, height: halo }]}>
                <Drawing name={name} size={halo * 0.58} />
              </View>
              <AppText role="heading" variant="title" centered>
                {t(`account.intro.${name}.title`)}
              </AppText>
              <AppText tone="muted" centered>
                {t(`account.intro.${name}.text`)}
              </AppText>
            </ScrollView>
          ))}
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  dots: { alignSelf: 'center', marginBottom: SPACE.sm },
  dot: {
    width: SIZE.dot,
    height: SIZE.dot,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  currentDot: { width: SPACE.xl, backgroundColor: colors.primary },
  pill: { alignSelf: 'center', minWidth: '55%', borderRadius: RADIUS.round },
}));
