import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {LoadFallback} from '../../components/states/LoadFallback';
import {ThemeScope} from '../../components/ThemeScope';
import {useGatheringSummaries} from '../../hooks/gatherings/useGatheringSummaries';
import {NoGatheringsState} from '../gatherings/components/NoGatheringsState';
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
          <ScrollContent>
            <LoadFallback
              state={loadState}
              subject={t('gatherings:subject')}
              skeletonHeights={SKELETON_HEIGHTS}
            />
            {loadState.status === 'ready' && <NoGatheringsState />}
          </ScrollContent>
        </StackScreen>
      )}
    </ThemeScope>
  );
}
