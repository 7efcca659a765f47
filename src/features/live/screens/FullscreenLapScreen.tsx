import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { liveStatusAtom } from '../../../atoms/liveAtoms';
import { CapsLabel } from '../../../components/CapsLabel';
import { Figure } from '../../../components/Figure';
import { IconAction } from '../../../components/IconAction';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import { formatLapTime, NO_VALUE } from '../../../core/timing/format';
import { useKeepScreenOn } from '../../../hooks/useKeepScreenOn';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/spacing';
import { darkTheme } from '../../../theme/theme';
import { FullscreenLapTime } from '../components/FullscreenLapTime';
import { LapChange } from '../components/LapChange';
import { RunningTime } from '../components/RunningTime';
import { StatusChip } from '../components/StatusChip';
import { useLastLap } from '../hooks/useLastLap';

const LANDSCAPE_FIGURE_SIZE = 46;
const PORTRAIT_FIGURE_SIZE = 56;

function Header() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastLap, isBest } = useLastLap();
  const status = useAtomValue(liveStatusAtom);
  const captions = [
    lastLap && t('common.lap', { index: lastLap.index }),
    lastLap?.invalidReason && t(`common.invalidReason.${lastLap.invalidReason}`),
    isBest && t(status === 'testMode' ? 'live.bestOfTest' : 'live.bestToday'),
  ];
  return (
    <View style={styles.header}>
      <View style={styles.captions}>
        <CapsLabel
          variant="titleLarge"
          color={isBest ? 'bestLap' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.2}
        >
          {captions.filter(Boolean).join(' · ')}
        </CapsLabel>
        {status !== 'connected' && <StatusChip />}
      </View>
      <IconAction
        icon="fullscreen-exit"
        size="large"
        color="onSurfaceVariant"
        label={t('live.fullscreen.close')}
        onPress={navigation.goBack}
      />
    </View>
  );
}

function Footer({ isLandscape }: { isLandscape: boolean }) {
  const { t } = useTranslation();
  const { referenceLap } = useLastLap();
  const isOffline = useAtomValue(liveStatusAtom) === 'offline';
  const size = isLandscape ? LANDSCAPE_FIGURE_SIZE : PORTRAIT_FIGURE_SIZE;
  const time = referenceLap ? formatLapTime(referenceLap.durationMs) : NO_VALUE;
  return (
    <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
      <View style={isLandscape && styles.leftCell}>
        <LapChange size={size} />
      </View>
      <Figure value={t('live.fullscreen.best', { time })} size={size} color="bestLap" />
      <View style={isLandscape && styles.rightCell}>
        <RunningTime
          maxWidth={3 * size}
          maxSize={size}
          color={isOffline ? 'slowest' : 'onSurfaceVariant'}
        />
      </View>
    </View>
  );
}

/** Light figures on black in both themes, which are legible from furthest away. */
export function FullscreenLapScreen() {
  const { display } = useRuntime().services;
  const { width, height, onLayout } = useLayoutSize({ width: 360, height: 640 });
  useKeepScreenOn(true);
  useFocusEffect(
    useCallback(() => {
      display.setFullscreen(true);
      return () => display.setFullscreen(false);
    }, [display]),
  );

  return (
    <ThemeProvider theme={darkTheme}>
      <SafeAreaView onLayout={onLayout} style={styles.screen}>
        <Header />
        <SaveFailedNotice />
        <FullscreenLapTime />
        <Footer isLandscape={width > height} />
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: darkTheme.colors.scrim, flex: 1, paddingHorizontal: spacing.md },
  header: { alignItems: 'flex-start', flexDirection: 'row', paddingLeft: spacing.md },
  captions: {
    alignItems: 'center',
    columnGap: spacing.base,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: spacing.md,
  },
  footer: { alignItems: 'center', paddingBottom: spacing.xl, paddingHorizontal: spacing.md },
  landscapeFooter: { flexDirection: 'row', paddingBottom: 0 },
  leftCell: { alignItems: 'flex-start', flex: 1 },
  rightCell: { alignItems: 'flex-end', flex: 1 },
});
