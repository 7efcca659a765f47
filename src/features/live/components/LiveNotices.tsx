import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { feedStatusAtom, idlePromptAtom } from '../../../atoms/sessionAtoms';
import { ActionButton } from '../../../components/ActionButton';
import { Notice } from '../../../components/Notice';
import { useEndSessionGuard } from '../../../components/useEndSessionGuard';
import { formatTransponderId } from '../../../core/transponder/transponderId';
import { useRuntime } from '../../../hooks/useRuntime';

export function FeedNotConfiguredNotice() {
  const { t } = useTranslation();
  const { services, settings } = useRuntime();
  const { testMode, transponderId } = useAtomValue(settingsAtom);
  const { runOutsideSession, endSessionDialog } = useEndSessionGuard();
  if (services.timingFeed !== null || testMode || transponderId === null) {
    return null;
  }
  return (
    <Notice icon="lan-disconnect" text={t('live.notice.feedNotConfigured')}>
      <ActionButton
        variant="text"
        label={t('live.button.tryTestMode')}
        onPress={() => runOutsideSession(() => settings.update({ testMode: true }))}
      />
      {endSessionDialog}
    </Notice>
  );
}

export function IdleNotice({ onStopRequest }: { onStopRequest(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { idleMonitor } = useRuntime();
  const prompt = useAtomValue(idlePromptAtom);
  const { transponderId } = useAtomValue(settingsAtom);
  // Without a connection, silence says nothing about the ID.
  const isConnected = useAtomValue(feedStatusAtom) === 'connected';

  if (prompt === 'endSession') {
    return (
      <Notice icon="timer-sand-complete" text={t('live.notice.endSession')}>
        <ActionButton
          variant="text"
          label={t('live.notice.keepGoing')}
          onPress={idleMonitor.dismissEndPrompt}
        />
        <ActionButton variant="text" label={t('live.notice.end')} onPress={onStopRequest} />
      </Notice>
    );
  }
  if (prompt === 'checkTransponder' && transponderId !== null && isConnected) {
    return (
      <Notice
        icon="help-circle-outline"
        text={t('live.notice.checkTransponder', {
          transponderId: formatTransponderId(transponderId),
        })}
      >
        <ActionButton
          variant="text"
          label={t('live.notice.checkId')}
          onPress={() => navigation.navigate('EditTransponder')}
        />
      </Notice>
    );
  }
  return null;
}
