import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ActionButton } from '../../../components/ActionButton';
import { Figure } from '../../../components/Figure';
import { isCancellable, type RunningState } from '../../../core/backup/backupController';
import { useKeepScreenOn } from '../../../hooks/useKeepScreenOn';
import { useRuntime } from '../../../hooks/useRuntime';
import { ProgressOval } from './ProgressOval';
import { StatusLayout } from './StatusLayout';

function getFraction({ step, progress }: RunningState): number {
  if (progress) {
    return progress.completedCount / progress.totalCount;
  }
  return step === 'saving' ? 1 : 0;
}

export function OperationProgress({ state }: { state: RunningState }) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  useKeepScreenOn(true);
  const { step, progress } = state;
  const title = t(`backup.step.${step}`);
  const fraction = getFraction(state);
  const percentage = Math.floor(fraction * 100);

  const indicator = progress ? (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuenow={percentage}
      aria-valuemin={0}
      aria-valuemax={100}
    >
      <Figure value={`${percentage}%`} size={48} />
    </View>
  ) : (
    <ActivityIndicator aria-label={title} size={40} />
  );

  return (
    <StatusLayout
      oval={
        <ProgressOval fraction={fraction} color="primary">
          {indicator}
        </ProgressOval>
      }
      title={title}
      text={
        progress
          ? t('backup.progress', {
              completedCount: progress.completedCount,
              count: progress.totalCount,
            })
          : t('backup.keepOpen')
      }
      actions={
        <ActionButton
          variant="tonal"
          label={t('common.cancel')}
          isDisabled={!isCancellable(state)}
          onPress={backup.cancel}
        />
      }
    />
  );
}
