import { format } from 'date-fns';
import Papa from 'papaparse';

import type { Lap } from '../../models/Lap';
import type { Ride, RideRecord } from '../../models/Ride';
import { findSectionTime } from '../analysis/lapComparison';
import { i18n } from '../i18n/i18n';
import { formatSpeed, truncateToHundredths } from '../timing/format';
import { orderSections } from '../timing/layout';

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's default pattern misses text of several lines, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

type Cell = string | number | null | undefined;

interface Column {
  header: string;
  /** Null and undefined are an empty cell. */
  getCell(lap: Lap): Cell;
}

type FormatDecimal = (text: string) => string;

function formatSeconds(durationMs: number): string {
  return (truncateToHundredths(durationMs) / 1000).toFixed(2);
}

function createLapColumns(formatDecimal: FormatDecimal): Column[] {
  const { t } = i18n;
  function getStatus({ invalidReason, isBest }: Lap) {
    if (invalidReason) {
      return t(`common.invalidReason.${invalidReason}`);
    }
    return isBest ? t('rides.bestLap') : undefined;
  }
  return [
    { header: t('rides.csv.lap'), getCell: (lap) => lap.index },
    { header: t('rides.csv.start'), getCell: (lap) => format(lap.startMs, 'yyyy-MM-dd HH:mm:ss') },
    { header: t('rides.csv.time'), getCell: (lap) => formatDecimal(formatSeconds(lap.durationMs)) },
    { header: t('rides.csv.distance'), getCell: (lap) => formatDecimal(String(lap.distanceM)) },
    { header: t('rides.csv.speed'), getCell: (lap) => formatDecimal(formatSpeed(lap.avgKmh)) },
    { header: t('rides.csv.lane'), getCell: (lap) => t(`common.lane.${lap.lane}`) },
    { header: t('rides.csv.status'), getCell: getStatus },
  ];
}

function createSectionColumns(ride: Ride, formatDecimal: FormatDecimal): Column[] {
  return orderSections(ride.layout, ride.finishLoopId).flatMap((section): Column[] => {
    const { name } = section;
    return [
      {
        header: i18n.t('rides.csv.sectionTime', { name }),
        getCell(lap) {
          const time = findSectionTime(lap, section);
          return time && formatDecimal(formatSeconds(time.durationMs));
        },
      },
      {
        header: i18n.t('rides.csv.sectionSpeed', { name }),
        getCell(lap) {
          const time = findSectionTime(lap, section);
          return time && formatDecimal(formatSpeed(time.kmh));
        },
      },
    ];
  });
}

/** The ride's own fields stand once, in the first row. */
function createAnnotationColumns({ iceQuality, note }: Ride): Column[] {
  const createColumn = (header: string, value: Cell): Column => ({
    header,
    getCell: (lap) => (lap.index === 1 ? value : undefined),
  });
  return [
    createColumn(i18n.t('rides.csv.iceQuality'), iceQuality),
    createColumn(i18n.t('rides.note.label'), note),
  ];
}

/**
 * One row for each lap. Where `decimalSeparator` is a comma, spreadsheets expect semicolons between
 * the cells.
 */
export function createRideCsvFile(
  { ride, laps }: RideRecord,
  bpmByLapIndex: Map<number, number>,
  decimalSeparator: string,
) {
  const hasDecimalComma = decimalSeparator === ',';
  const formatDecimal = (text: string) => (hasDecimalComma ? text.replace('.', ',') : text);
  const columns: Column[] = [
    ...createLapColumns(formatDecimal),
    { header: i18n.t('rides.csv.heartRate'), getCell: (lap) => bpmByLapIndex.get(lap.index) },
    ...createSectionColumns(ride, formatDecimal),
    ...createAnnotationColumns(ride),
  ];
  const csv = Papa.unparse(
    {
      fields: columns.map(({ header }) => header),
      data: laps.map((lap) => columns.map((column) => column.getCell(lap))),
    },
    { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN },
  );
  const startText = format(ride.startedAt, 'yyyy-MM-dd-HHmm');
  return {
    name: `lapboard-${ride.isTest ? 'test-' : ''}${startText}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + csv,
  };
}
