import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {AvatarButton} from '../../components/AvatarButton';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {TabScreen} from '../../components/layout/TabScreen';
import {CompactSeatCard} from '../../components/SeatCard';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {getDayPeriod} from '../../domain/dayPeriod';
import {getFirstName} from '../../domain/memberName';
import {useCurrentMinute} from '../../hooks/app/useClock';
import {mergeLoadStates} from '../../hooks/content/loadState';
import {useGatheringSummaries} from '../../hooks/gatherings/useGatheringSummaries';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import {useMember} from '../../hooks/session/useSession';
import {TastingDraftCards} from '../diary/components/TastingDraftCards';
import {LastTastingCard} from './components/LastTastingCard';
import {NextGatheringCard} from './components/NextGatheringCard';
import {ReadyBoxesCard} from './components/ReadyBoxesCard';

export function TodayScreen(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const member = useMember();
  const gatherings = useGatheringSummaries();
  const loadState = mergeLoadStates(
    useRecordsLoadState(),
    gatherings.loadState,
  );
  const dayPeriod = getDayPeriod(new Date(useCurrentMinute()).getHours());

  return (
    <TabScreen
      actions={<AvatarButton />}
      footer={
        <Button
          variant="outlined"
          icon="flash"
          label={t('quickEntry')}
          onPress={() => navigation.navigate('QuickEntry')}
        />
      }>
      <ScrollContent onRefresh={loadState.refresh}>
        <AppText variant="title" role="heading">
          {t(`greeting.${dayPeriod}`, {name: getFirstName(member.displayName)})}
        </AppText>
        {loadState.isOffline && <OfflineBanner content="records" />}
        <NextGatheringCard {...gatherings} />
        <TastingDraftCards maxCount={1} />
        <ReadyBoxesCard />
        <LastTastingCard />
        <CompactSeatCard onPress={() => navigation.navigate('Seat')} />
      </ScrollContent>
    </TabScreen>
  );
}
