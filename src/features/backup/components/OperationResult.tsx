import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { AppIcon } from '../../../components/AppIcon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import type { BackupState } from '../../../core/backup/backupController';
import { MAX_BACKUP_BYTE_COUNT } from '../../../core/backup/backupFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatByteCount } from '../formatByteCount';
import { ProgressOval } from './ProgressOval';
import { StatusLayout } from './StatusLayout';

const ICON_SIZE = 56;

interface ResultProps<Status> {
  state: Extract<BackupState, { status: Status }>;
}

function SuccessOval() {
  return (
    <ProgressOval fraction={1} color="fastest">
      <AppIcon name="check" size={ICON_SIZE} color="fastest" />
    </ProgressOval>
  );
}

export function SavedResult({ state }: ResultProps<'saved'>) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const { fileName, rideCount, byteCount, invalidRideCount } = state;
  return (
    <StatusLayout
      oval={<SuccessOval />}
      title={t('backup.saved.title')}
      text={t('backup.saved.text')}
      actions={<ActionButton label={t('backup.done')} onPress={backup.dismissResult} />}
    >
      <ListGroup>
        <ListRow
          icon="file-check-outline"
          title={fileName}
          description={`${t('backup.rideCount', { count: rideCount })} · ${formatByteCount(byteCount)}`}
        />
      </ListGroup>
      {invalidRideCount > 0 && (
        <Notice tone="error" text={t('backup.saved.invalidRides', { count: invalidRideCount })} />
      )}
    </StatusLayout>
  );
}

export function RestoredResult({ state }: ResultProps<'restored'>) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const navigation = useNavigation();
  const { addedCount, existingCount } = state;
  const title =
    addedCount > 0
      ? t('backup.restored.title', { count: addedCount })
      : t('backup.restored.nothingTitle');
  const text =
    existingCount > 0
      ? t('backup.restored.existing', { count: existingCount })
      : t(addedCount > 0 ? 'backup.restored.allAdded' : 'backup.restored.noRides');
  return (
    <StatusLayout
      oval={<SuccessOval />}
      title={title}
      text={text}
      actions={
        <>
          <ActionButton
            label={t('backup.restored.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Rides' }, { pop: true })}
          />
          <ActionButton variant="text" label={t('backup.done')} onPress={backup.dismissResult} />
        </>
      }
    />
  );
}

export function FailedResult({ state: { operation, code } }: ResultProps<'failed'>) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const limit = formatByteCount(MAX_BACKUP_BYTE_COUNT);
  return (
    <StatusLayout
      oval={
        <ProgressOval fraction={0} color="slowest">
          <AppIcon name="file-alert-outline" size={ICON_SIZE} color="slowest" />
        </ProgressOval>
      }
      title={t(`backup.error.${code}.title`)}
      text={t(`backup.error.${code}.text`, { limit })}
      actions={
        <>
          {code !== 'sessionRunning' && (
            <ActionButton
              label={t(operation === 'restore' ? 'backup.chooseFile' : 'common.retry')}
              onPress={() => backup.start(operation)}
            />
          )}
          <ActionButton variant="text" label={t('common.close')} onPress={backup.dismissResult} />
        </>
      }
    >
      <Notice icon="shield-check-outline" text={t('backup.unchanged')} />
    </StatusLayout>
  );
}
