import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useRuntime } from '../../../hooks/useRuntime';

export function RemoveStrapButton() {
  const { t } = useTranslation();
  const { pairing } = useRuntime().heartRate;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        variant="destructive"
        label={t('heartRate.paired.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('heartRate.paired.removeTitle')}
        text={t('heartRate.paired.removeText')}
        confirmLabel={t('heartRate.paired.removeConfirm')}
        onConfirm={pairing.removeStrap}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
