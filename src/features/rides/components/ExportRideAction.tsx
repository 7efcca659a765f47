import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { snackbarAtom } from '../../../atoms/snackbarAtom';
import { IconAction } from '../../../components/IconAction';
import { exportRide } from '../../../core/rides/exportRide';
import { useRuntime } from '../../../hooks/useRuntime';

export function ExportRideAction({ rideId }: { rideId: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showSnackbar = useSetAtom(snackbarAtom);
  const [isExporting, setIsExporting] = useState(false);

  async function startExport(): Promise<void> {
    setIsExporting(true);
    await exportRide(runtime, rideId).catch(() => showSnackbar({ text: t('rides.export.failed') }));
    setIsExporting(false);
  }

  return (
    <IconAction
      icon="share-variant-outline"
      label={t('rides.export.action')}
      isDisabled={isExporting}
      onPress={startExport}
    />
  );
}
