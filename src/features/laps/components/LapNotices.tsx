import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { Notice } from '../../../components/Notice';
import { findMissedLoops } from '../../../core/analysis/lapComparison';
import { i18n } from '../../../core/i18n/i18n';
import type { Lap } from '../../../models/Lap';
import type { RideRecord } from '../../../models/Ride';
import { useLapExclusion } from '../hooks/useLapExclusion';

/** Null when every section is timed, or when the lap's invalid reason already explains it. */
function explainUntimedSections(record: RideRecord, lap: Lap): string | null {
  const { loops, sections } = record.ride.layout;
  if (lap.sections.length === sections.length || lap.invalidReason === 'missedFinish') {
    return null;
  }
  const missedLoops = findMissedLoops(record, lap);
  if (missedLoops.length === 0) {
    return i18n.t('laps.notice.misread');
  }
  if (missedLoops.length > 1 && missedLoops.length === loops.length - 1) {
    return i18n.t('laps.notice.onlyFinish');
  }
  const names = missedLoops.map((loop) => loop.name).join(', ');
  return i18n.t('laps.notice.missedLoops', { count: missedLoops.length, names });
}

interface LapNoticesProps {
  record: RideRecord;
  lap: Lap;
  referenceLap: Lap | null;
}

/** Says why the lap does not count, why a section has no time, and when lanes differ. */
export function LapNotices({ record, lap, referenceLap }: LapNoticesProps) {
  const { t } = useTranslation();
  const setExcluded = useLapExclusion(record.ride.id, lap);
  const untimedText = explainUntimedSections(record, lap);
  return (
    <>
      {lap.invalidReason && (
        <Notice icon="cancel" text={t(`laps.notice.invalid.${lap.invalidReason}`)}>
          {lap.invalidReason === 'excluded' && (
            <ActionButton
              variant="text"
              label={t('laps.exclusion.include')}
              onPress={() => setExcluded(false)}
            />
          )}
        </Notice>
      )}
      {untimedText !== null && <Notice icon="access-point-off" text={untimedText} />}
      {referenceLap && referenceLap.lane !== lap.lane && (
        <Notice
          icon="swap-horizontal"
          text={t('laps.notice.otherLane', { lane: t(`common.lane.${referenceLap.lane}`) })}
        />
      )}
    </>
  );
}
