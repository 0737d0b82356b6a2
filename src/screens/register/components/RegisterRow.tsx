import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardSegment} from '../../../components/CardSegment';
import {CigarThumbnail} from '../../../components/drawings/CigarThumbnail';
import {Icon} from '../../../components/Icon';
import {MARK_NAMES} from '../../../domain/register/marks';
import type {RegisterEntry} from '../../../domain/register/registerIndex';
import {useCardContentWidth} from '../../../hooks/app/useCardContentWidth';
import {joinDetails} from '../../../i18n/formatting';
import type {CigarMark} from '../../../models/cigarMark';
import {strengthSchema, type Strength} from '../../../models/registerCigar';
import {MARK_ICONS} from '../markIcons';

const STRENGTH_BAR_HEIGHTS = [8, 12, 16];
const STRENGTH_COLUMN_WIDTH = 36;
const MAX_DRAWING_WIDTH = 290;

function StrengthBars({strength}: {strength: Strength}): ReactNode {
  const strengthIndex = strengthSchema.options.indexOf(strength);
  return (
    <View className="flex-row items-end gap-[3px]">
      {STRENGTH_BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className={`w-[5px] rounded-full ${index <= strengthIndex ? 'bg-primary' : 'bg-border'}`}
          style={{height}}
        />
      ))}
    </View>
  );
}

interface RegisterRowProps {
  entry: RegisterEntry;
  mark: CigarMark | undefined;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows form one card. All cigars are drawn to the same scale. */
export function RegisterRow({
  entry: {cigar, fullName},
  mark,
  isFirst,
  isLast,
}: RegisterRowProps): ReactNode {
  const {t} = useTranslation('register');
  const navigation = useNavigation();
  const maxDrawingWidth = Math.min(
    useCardContentWidth() - STRENGTH_COLUMN_WIDTH,
    MAX_DRAWING_WIDTH,
  );
  const markNames = MARK_NAMES.filter(markName => mark?.[markName]);
  const sizeText = joinDetails(
    cigar.vitola,
    t('size', {lengthMm: cigar.lengthMm, ringGauge: cigar.ringGauge}),
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        aria-label={joinDetails(
          fullName,
          sizeText,
          t('strengthSummary', {strength: t(`strengths.${cigar.strength}`)}),
          ...markNames.map(markName => t(`marks.${markName}`)),
        )}
        onPress={() =>
          navigation.navigate('RegisterCigar', {cigarId: cigar.id})
        }
        className="pb-2.5 pt-3 active:opacity-60">
        <View className="flex-row gap-3">
          <AppText variant="heading" className="flex-1">
            {fullName}
          </AppText>
          <View className="flex-row gap-1 pt-1">
            {markNames.map(markName => (
              <Icon
                key={markName}
                name={MARK_ICONS[markName]}
                size={18}
                isFilled
              />
            ))}
          </View>
        </View>
        <AppText variant="caption">{sizeText}</AppText>
        <View className="mt-1 h-7 flex-row items-center justify-between">
          <CigarThumbnail cigar={cigar} maxWidth={maxDrawingWidth} />
          <StrengthBars strength={cigar.strength} />
        </View>
      </Pressable>
    </CardSegment>
  );
}
