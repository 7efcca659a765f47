import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LapList } from '../../../components/lapList/LapList';
import { SectionTable } from '../../../components/sectionTable/SectionTable';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { RideDetail } from '../../../core/rides/rideDetail';
import { spacing } from '../../../theme/spacing';
import { RideSummaryPage } from './RideSummaryPage';

const PAGES = ['summary', 'laps', 'sections'] as const;
type Page = (typeof PAGES)[number];

export function RideDetailPages({ record, samples }: RideDetail) {
  const { t } = useTranslation();
  const [page, setPage] = useState<Page>('summary');
  return (
    <>
      {record.laps.length > 0 && (
        <View style={styles.pageControl}>
          <SegmentedControl<Page>
            label={t('rides.detail.pagesLabel')}
            options={PAGES.map((value) => ({ value, label: t(`rides.detail.pages.${value}`) }))}
            value={page}
            onChange={setPage}
          />
        </View>
      )}
      {page === 'summary' && <RideSummaryPage record={record} samples={samples} />}
      {page === 'laps' && <LapList record={record} />}
      {page === 'sections' && <SectionTable record={record} />}
    </>
  );
}

const styles = StyleSheet.create({
  pageControl: { marginBottom: spacing.md, marginHorizontal: spacing.base },
});
