import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CapsLabel } from '../../../components/CapsLabel';
import { countCodePoints, MAX_NOTE_LENGTH } from '../../../models/Ride';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/theme';

interface NoteFieldProps {
  note: string;
  isSaveFailing: boolean;
  onChange(note: string): void;
  onBlur(): void;
}

/** The counter and the errors stand above the input, where the keyboard does not cover them. */
export function NoteField({ note, isSaveFailing, onChange, onBlur }: NoteFieldProps) {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [rejectedLength, setRejectedLength] = useState<number | null>(null);
  const lengths = { length: countCodePoints(note), maxLength: MAX_NOTE_LENGTH };
  const isRejected = rejectedLength !== null;
  const outlineColor = isFocused ? colors.primary : colors.outline;

  /** TextInput's `maxLength` counts UTF-16 units and cuts pasted text silently, so it is not used. */
  function changeNote(text: string): void {
    const length = countCodePoints(text);
    if (length > MAX_NOTE_LENGTH) {
      setRejectedLength(length);
    } else {
      setRejectedLength(null);
      onChange(text);
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <CapsLabel style={styles.label}>{t('rides.note.label')}</CapsLabel>
        {isSaveFailing && (
          <AppText variant="bodySmall" color="slowest">
            {t('rides.note.unsaved')}
          </AppText>
        )}
        <AppText variant="bodySmall" color={isRejected ? 'slowest' : 'onSurfaceVariant'}>
          {t('rides.note.counter', lengths)}
        </AppText>
      </View>
      {isRejected && (
        <AppText role="alert" accessibilityLiveRegion="polite" color="slowest">
          {t('rides.note.tooLong', { ...lengths, length: rejectedLength })}
        </AppText>
      )}
      <TextInput
        multiline
        aria-label={t('rides.note.label')}
        placeholder={t('rides.note.placeholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        value={note}
        onChangeText={changeNote}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          fonts.bodyLarge,
          styles.input,
          { borderColor: isRejected ? colors.slowest : outlineColor, color: colors.onSurface },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { alignItems: 'center', columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap' },
  label: { flexGrow: 1 },
  input: {
    borderRadius: radius.md,
    borderWidth: 1,
    maxHeight: 168,
    minHeight: 96,
    padding: spacing.md,
    textAlignVertical: 'top',
  },
});
