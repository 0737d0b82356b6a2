import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ListContent} from '../../components/layout/ListContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {SectionHeading} from '../../components/SectionHeading';
import {EmptyState} from '../../components/states/EmptyState';
import {ContentFallback} from '../../components/states/ContentFallback';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {filterTastingsByCigar} from '../../domain/diary/cigarGroups';
import {calculateAverageRating} from '../../domain/diary/statistics';
import type {LoadState} from '../../hooks/content/loadState';
import {useTastings} from '../../hooks/diary/useTastings';
import {
  useRegisterCigar,
  useRegisterCigars,
} from '../../hooks/register/useRegisterCigars';
import {joinDetails} from '../../i18n/formatting';
import type {RegisterCigar} from '../../models/registerCigar';
import type {Tasting} from '../../models/tasting';
import type {ScreenProps} from '../../navigation/routes';
import {useOpenTab} from '../../navigation/useOpenTab';
import {TastingCard} from '../diary/components/TastingCard';
import {formatAverageRating} from '../diary/diaryFormatting';
import {CigarBoxRows} from './components/CigarBoxRows';
import {CigarFactCards} from './components/CigarFactCards';
import {CigarScaleCard} from './components/CigarScaleCard';
import {MarkToggles} from './components/MarkToggles';

const SKELETON_HEIGHTS = [140, 76, 140, 104];

function TastingsHeading({tastings}: {tastings: Tasting[]}): ReactNode {
  const {t} = useTranslation(['register', 'diary']);
  const detail =
    tastings.length === 0
      ? t('detail.noTastings')
      : joinDetails(
          t('diary:statistics.times', {count: tastings.length}),
          t('diary:statistics.average', {
            rating: formatAverageRating(calculateAverageRating(tastings)),
          }),
        );
  return <SectionHeading title={t('detail.tastings')} detail={detail} />;
}

function CigarDetail({
  cigar,
  loadState,
}: {
  cigar: RegisterCigar;
  loadState: LoadState;
}): ReactNode {
  const allTastings = useTastings();
  const tastings = useMemo(
    () => filterTastingsByCigar(allTastings, cigar),
    [allTastings, cigar],
  );
  return (
    <ListContent
      data={tastings}
      keyExtractor={tasting => tasting.id}
      renderItem={({item}) => <TastingCard tasting={item} isTitledByDate />}
      onRefresh={loadState.refresh}
      header={
        <>
          {loadState.isOffline && <OfflineBanner />}
          <View accessible role="heading">
            <AppText variant="overline">{cigar.brand}</AppText>
            <AppText variant="display">{cigar.name}</AppText>
          </View>
          <CigarScaleCard cigar={cigar} />
          <MarkToggles cigarId={cigar.id} />
          <CigarFactCards cigar={cigar} />
          <CigarBoxRows cigarId={cigar.id} />
          <TastingsHeading tastings={tastings} />
        </>
      }
    />
  );
}

function MissingCigar({loadState}: {loadState: LoadState}): ReactNode {
  const {t} = useTranslation('register');
  const openTab = useOpenTab();
  return (
    <ContentFallback
      state={loadState}
      subject={t('subject')}
      skeletonHeights={SKELETON_HEIGHTS}>
      <EmptyState title={t('missing.title')} message={t('missing.message')}>
        <Button
          variant="outlined"
          label={t('missing.action')}
          onPress={() => openTab('Register')}
        />
      </EmptyState>
    </ContentFallback>
  );
}

export function RegisterCigarScreen({
  route,
  navigation,
}: ScreenProps<'RegisterCigar'>): ReactNode {
  const {t} = useTranslation('register');
  const loadState = useRegisterCigars();
  const cigar = useRegisterCigar(route.params.cigarId);

  if (!cigar) {
    return (
      <StackScreen>
        <MissingCigar loadState={loadState} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('detail.addBox')}
            onPress={() =>
              navigation.navigate('BoxForm', {registerCigarId: cigar.id})
            }
          />
          <Button
            label={t('detail.logTasting')}
            onPress={() =>
              navigation.navigate('TastingForm', {registerCigarId: cigar.id})
            }
          />
        </ButtonRow>
      }>
      <CigarDetail cigar={cigar} loadState={loadState} />
    </StackScreen>
  );
}
