import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { FinishLoopNotice } from '../../../components/FinishLoopNotice';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import { Screen, ScreenScroll } from '../../../components/Screen';
import { useRuntime } from '../../../hooks/useRuntime';
import { laneSchema } from '../../../models/RinkLayout';
import { settingsSchema } from '../../../models/Settings';
import { AnnouncementSettingRows } from '../../announcements/components/AnnouncementSettingRows';
import { HeartRateSettings } from '../../heartRate/components/HeartRateSettings';
import { TransponderSettingRow } from '../../transponder/components/TransponderSettingRow';
import { WatchSettingRow } from '../../watch/components/WatchSettingRow';
import { FinishLoopRow } from '../components/FinishLoopRow';
import { SegmentedRow } from '../components/SegmentedRow';
import { TestModeRow } from '../components/TestModeRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useRuntime();
  const { lane, theme } = useAtomValue(settingsAtom);
  return (
    <Screen kind="tab" title={t('common.tabs.settings')}>
      <ScreenScroll>
        <SaveFailedNotice />
        <FinishLoopNotice />
        <ListGroup title={t('settings.group.timing')}>
          <TransponderSettingRow />
          <SegmentedRow
            label={t('settings.lane')}
            options={laneSchema.options.map((value) => ({
              value,
              label: t(`common.lane.${value}`),
            }))}
            value={lane}
            onChange={(value) => settings.update({ lane: value })}
          />
          <FinishLoopRow />
        </ListGroup>
        <HeartRateSettings />
        <ListGroup title={t('settings.group.onTheIce')}>
          <AnnouncementSettingRows />
          <WatchSettingRow />
          <TestModeRow />
        </ListGroup>
        <ListGroup title={t('settings.group.app')}>
          <SegmentedRow
            label={t('settings.theme.title')}
            options={settingsSchema.shape.theme.options.map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={theme}
            onChange={(value) => settings.update({ theme: value })}
          />
          <ListRow
            icon="content-save-outline"
            title={t('settings.backup.title')}
            description={t('settings.backup.description')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            description={t('settings.privacy.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenScroll>
    </Screen>
  );
}
