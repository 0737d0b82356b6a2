import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/layout/StackScreen';
import {ContentFallback} from '../../components/states/ContentFallback';
import {EmptyState} from '../../components/states/EmptyState';
import {ThemeScope} from '../../components/ThemeScope';
import {useGatheringSummaries} from '../../hooks/gatherings/useGatheringSummaries';
import {PassScanner} from './components/PassScanner';

const SKELETON_HEIGHTS = [320, 120];

export function PassScannerScreen(): ReactNode {
  const {t} = useTranslation(['checkIn', 'gatherings']);
  const {summaries, loadState} = useGatheringSummaries();
  const openSummaries = summaries.filter(summary => !summary.closureReason);
  const [nextSummary] = openSummaries;
  return (
    <ThemeScope scheme="dark" className="flex-1">
      {nextSummary ? (
        <PassScanner summaries={openSummaries} defaultSummary={nextSummary} />
      ) : (
        <StackScreen title={t('title')}>
          <ContentFallback
            state={loadState}
            subject={t('gatherings:subject')}
            skeletonHeights={SKELETON_HEIGHTS}>
            <EmptyState
              icon="qrCode"
              title={t('gatherings:empty.title')}
              message={t('noGatherings')}
            />
          </ContentFallback>
        </StackScreen>
      )}
    </ThemeScope>
  );
}
