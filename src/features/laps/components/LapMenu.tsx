import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppDialog } from '../../../components/AppDialog';
import { Card } from '../../../components/Card';
import { IconAction } from '../../../components/IconAction';
import { ListRow } from '../../../components/ListRow';
import { isValidLap } from '../../../core/timing/laps';
import type { Lap } from '../../../models/Lap';
import { spacing } from '../../../theme/spacing';
import { useLapExclusion } from '../hooks/useLapExclusion';

/** Disabled for a lap that the timing rules already leave out. */
export function LapMenu({ rideId, lap }: { rideId: string; lap: Lap }) {
  const { t } = useTranslation();
  const setExcluded = useLapExclusion(rideId, lap);
  const [isOpen, setIsOpen] = useState(false);
  const isExcluded = lap.invalidReason === 'excluded';
  const action = isExcluded ? 'include' : 'exclude';
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <IconAction
        icon="dots-vertical"
        label={t('laps.detail.options')}
        isDisabled={!isValidLap(lap) && !isExcluded}
        onPress={() => setIsOpen(true)}
      />
      <AppDialog
        isVisible={isOpen}
        title={t('common.lap', { index: lap.index })}
        onDismiss={closeMenu}
        actions={<ActionButton variant="text" label={t('common.cancel')} onPress={closeMenu} />}
      >
        <Card color="surfaceVariant" style={styles.items}>
          <ListRow
            icon={isExcluded ? 'restore' : 'cancel'}
            title={t(`laps.exclusion.${action}`)}
            description={t(`laps.exclusion.${action}Hint`)}
            iconColor="primary"
            trailing={null}
            onPress={() => {
              closeMenu();
              setExcluded(!isExcluded);
            }}
          />
        </Card>
      </AppDialog>
    </>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: spacing.base, padding: 0 },
});
