import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing, touchTarget } from '../theme/spacing';
import { useAppTheme } from '../theme/theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

/** The tab bar covers the bottom inset. */
const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenFrameProps extends PropsWithChildren {
  edges?: Edge[];
}

/** The background, the system bar insets and the maximum width, without a header. */
export function ScreenFrame({ edges, children }: ScreenFrameProps) {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView edges={edges} style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** A `tab` has no back button; a `modal` has a close button in its position. */
  kind?: 'tab' | 'detail' | 'modal';
  actions?: ReactNode;
}

export function Screen({ title, kind = 'detail', actions, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame edges={kind === 'tab' ? TAB_EDGES : undefined}>
      <View style={styles.header}>
        {kind !== 'tab' && (
          <IconAction
            icon={kind === 'modal' ? 'close' : 'arrow-left'}
            label={t(kind === 'modal' ? 'common.close' : 'common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant="headlineSmall"
          maxFontSizeMultiplier={1.3}
          style={[styles.fill, kind === 'tab' && styles.tabTitle]}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </ScreenFrame>
  );
}

/** A screen's scrolling body, with the standard margins and the standard gap between children. */
export function ScreenScroll({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: touchTarget.large,
    paddingHorizontal: spacing.xs,
  },
  tabTitle: { marginLeft: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: spacing.base,
    paddingHorizontal: spacing.base,
  },
});
