import { joinLabelParts } from '../../../components/lapLabels';
import { formatSpeedWithUnit, formatTimeWithUnit } from '../../../components/unitLabels';
import type { SectionResult } from '../../../core/analysis/lapComparison';
import { i18n } from '../../../core/i18n/i18n';
import { roundToTenths } from '../../../core/timing/format';
import type { Lane } from '../../../models/RinkLayout';
import type { ColorName } from '../../../theme/colors';

export function getResultColor({ time, rank }: SectionResult): ColorName {
  return time ? (rank ?? 'primary') : 'outlineVariant';
}

/** `100 m`, `27.8 m` */
export function formatSectionDistance({ section }: SectionResult, lane: Lane): string {
  return i18n.t('common.quantity.metres', { value: roundToTenths(section.distanceM[lane]) });
}

function describeDelta(deltaMs: number): string {
  if (deltaMs === 0) {
    return i18n.t('laps.sentence.equal');
  }
  const time = formatTimeWithUnit(Math.abs(deltaMs));
  return i18n.t(deltaMs > 0 ? 'laps.sentence.slower' : 'laps.sentence.faster', { time });
}

/** The whole row as one sentence, for screen readers. */
export function describeSectionResult(result: SectionResult, lane: Lane): string {
  const { section, time, rank, deltaMs } = result;
  const subject = {
    name: section.name,
    kind: i18n.t(`laps.sentence.kind.${section.kind}`),
    distance: formatSectionDistance(result, lane),
  };
  const mainClause = time
    ? i18n.t('laps.sentence.timed', {
        ...subject,
        time: formatTimeWithUnit(time.durationMs),
        speed: formatSpeedWithUnit(time.kmh),
      })
    : i18n.t('laps.sentence.notTimed', subject);
  return `${joinLabelParts([
    mainClause,
    deltaMs !== null && describeDelta(deltaMs),
    rank && i18n.t(`laps.sentence.rank.${rank}`),
  ])}.`;
}
