import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/AppText';
import {GuillochePattern} from '../../../components/drawings/GuillochePattern';
import {HeroCard} from '../../../components/HeroCard';
import type {Gathering} from '../../../models/gathering';

interface GatheringHeroCardProps {
  gathering: Gathering;
  overline: string;
  caption: string;
  /** Controls below the text, which opens the gathering. */
  children: ReactNode;
}

export function GatheringHeroCard({
  gathering,
  overline,
  caption,
  children,
}: GatheringHeroCardProps): ReactNode {
  const {navigate} = useNavigation();
  return (
    <HeroCard
      decoration={
        <GuillochePattern
          size={300}
          className="absolute -right-32 -top-28 opacity-60"
        />
      }>
      <Pressable
        role="button"
        onPress={() => navigate('GatheringDetail', {gatheringId: gathering.id})}
        className="-mx-4 -mt-4 px-4 pb-3 pt-4 active:opacity-70">
        <AppText variant="overline" className="pb-2">
          {overline}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {gathering.title}
        </AppText>
        <AppText variant="caption" numberOfLines={3}>
          {caption}
        </AppText>
      </Pressable>
      {children}
    </HeroCard>
  );
}
