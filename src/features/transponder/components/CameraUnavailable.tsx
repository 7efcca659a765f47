import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import type { IconName } from '../../../components/AppIcon';
import { EmptyState } from '../../../components/EmptyState';
import { useRuntime } from '../../../hooks/useRuntime';

const ICONS = {
  asking: 'camera-outline',
  denied: 'camera-lock-outline',
  blocked: 'camera-lock-outline',
  noCamera: 'camera-off-outline',
  cameraError: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface CameraUnavailableProps {
  reason: keyof typeof ICONS;
  onRequestPermission(): void;
  onRetry(): void;
}

export function CameraUnavailable({
  reason,
  onRequestPermission,
  onRetry,
}: CameraUnavailableProps) {
  const { t } = useTranslation();
  const { permissions } = useRuntime().services;
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`transponder.scanner.${reason}.title`)}
      text={t(`transponder.scanner.${reason}.text`)}
    >
      {reason === 'denied' && (
        <ActionButton label={t('transponder.scanner.allow')} onPress={onRequestPermission} />
      )}
      {(reason === 'denied' || reason === 'blocked') && (
        <ActionButton
          variant={reason === 'blocked' ? 'filled' : 'text'}
          label={t('transponder.scanner.openSettings')}
          onPress={() => permissions.openSystemSettings('app')}
        />
      )}
      {reason === 'cameraError' && <ActionButton label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
