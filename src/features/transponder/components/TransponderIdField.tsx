import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import type { TransponderIdError } from '../../../core/transponder/transponderId';
import { radius, spacing, touchTarget } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/theme';
import { fontFamily } from '../../../theme/typography';
import type { TransponderForm } from '../hooks/useTransponderForm';

function describeError(error: TransponderIdError, t: TFunction): string {
  switch (error.kind) {
    case 'empty':
      return t('transponder.error.empty');
    case 'invalidCharacter':
      return t('transponder.error.invalidCharacter', { character: error.character });
    case 'wrongLength':
      return t('transponder.error.wrongLength', { count: error.characterCount });
  }
}

interface TransponderIdFieldProps {
  form: TransponderForm;
  onSubmit(): void;
}

export function TransponderIdField({ form, onSubmit }: TransponderIdFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { inputRef, visibleError } = form;
  const focusColor = isFocused ? 'primary' : null;
  const accentColor = visibleError ? 'slowest' : focusColor;
  const hint = t(form.isScanned ? 'transponder.field.scannedHint' : 'transponder.field.hint');

  return (
    <View>
      <View
        onTouchEnd={() => inputRef.current?.focus()}
        style={[styles.box, { borderColor: colors[accentColor ?? 'outline'] }]}
      >
        <AppText aria-hidden variant="labelMedium" color={accentColor ?? 'onSurfaceVariant'}>
          {t('transponder.field.label')}
        </AppText>
        <View style={styles.inputRow}>
          <TextInput
            // On return from the scanner, Android ignores focus() while the screen is still detached.
            // A remounted input with autoFocus takes focus when the screen is attached.
            key={form.focusRequestCount}
            autoFocus={form.focusRequestCount > 0}
            ref={inputRef}
            aria-label={t('transponder.field.label')}
            value={form.text}
            placeholder={t('transponder.field.placeholder')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            returnKeyType="done"
            submitBehavior="submit"
            maxFontSizeMultiplier={1.3}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            selectionHandleColor={colors.primary}
            selectionColor={colors.primaryContainer}
            onChangeText={form.changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              form.validateOnBlur();
            }}
            onSubmitEditing={onSubmit}
            style={[
              styles.input,
              form.text === '' && styles.placeholder,
              { color: colors.onSurface },
            ]}
          />
          {form.enteredId !== null && (
            <View accessible role="img" aria-label={t('transponder.field.valid')}>
              <AppIcon name="check-circle" color="fastest" />
            </View>
          )}
          {visibleError && <AppIcon name="alert-circle" color="slowest" />}
        </View>
      </View>
      <AppText
        role={visibleError ? 'alert' : undefined}
        accessibilityLiveRegion="polite"
        color={visibleError ? 'slowest' : 'onSurfaceVariant'}
        style={styles.message}
      >
        {visibleError ? describeError(visibleError, t) : hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radius.lg,
    borderWidth: 2,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.md,
  },
  inputRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  input: {
    flex: 1,
    fontFamily: fontFamily.figure,
    fontSize: 32,
    letterSpacing: 2,
    minHeight: touchTarget.standard,
    minWidth: 0,

    padding: 0,
  },
  placeholder: { fontFamily: fontFamily.regular },
  message: { marginHorizontal: spacing.base, marginTop: spacing.xs },
});
