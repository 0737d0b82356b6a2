import {range} from 'es-toolkit/math/range';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';
import {CigarIllustration} from '../../../components/drawings/CigarIllustration';
import {HeroCard} from '../../../components/HeroCard';
import {FONT_FAMILIES} from '../../../constants/theme';
import {getCigarDimensions} from '../../../domain/register/cigarDimensions';
import {useCardContentWidth} from '../../../hooks/app/useCardContentWidth';
import {useTheme} from '../../../hooks/app/useTheme';
import type {RegisterCigar} from '../../../models/registerCigar';

const DIVISION_COUNT = 4;
const TICKS_PER_DIVISION = 10;
// All cigars up to 200 mm share one scale, so that their drawings can be compared.
const MIN_TICK_MM = 5;
const TICK_COUNT = DIVISION_COUNT * TICKS_PER_DIVISION;
const RULER_HEIGHT = 32;
const CARD_BORDER_WIDTH = 1;

function Ruler({
  width,
  lengthMm,
}: {
  width: number;
  lengthMm: number;
}): ReactNode {
  const {t} = useTranslation('register');
  const {colors} = useTheme();
  const tickPath = range(TICK_COUNT + 1)
    .map(
      index =>
        `M${0.5 + (index * (width - 1)) / TICK_COUNT} 0v${index % TICKS_PER_DIVISION === 0 ? 13 : 6}`,
    )
    .join('');
  const labelProps = {
    y: RULER_HEIGHT - 3,
    fill: colors.textSecondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 11,
  };
  return (
    <Svg width={width} height={RULER_HEIGHT}>
      <Path d={tickPath} stroke={colors.textSecondary} />
      <SvgText {...labelProps} x={0}>
        {t('length', {lengthMm: 0})}
      </SvgText>
      {range(1, DIVISION_COUNT + 1).map(index => (
        <SvgText
          key={index}
          {...labelProps}
          x={(index * width) / DIVISION_COUNT}
          textAnchor={index === DIVISION_COUNT ? 'end' : 'middle'}>
          {String((index * lengthMm) / DIVISION_COUNT)}
        </SvgText>
      ))}
    </Svg>
  );
}

export function CigarScaleCard({cigar}: {cigar: RegisterCigar}): ReactNode {
  const {t} = useTranslation('register');
  const width = useCardContentWidth() - 2 * CARD_BORDER_WIDTH;
  const {lengthMm, ringGauge} = cigar;
  const rulerLengthMm =
    Math.max(Math.ceil(lengthMm / TICK_COUNT), MIN_TICK_MM) * TICK_COUNT;
  return (
    <HeroCard>
      <View
        accessible
        role="img"
        aria-label={t('detail.drawing', {lengthMm, ringGauge})}
        className="gap-4 pt-4">
        <CigarIllustration
          width={(width * lengthMm) / rulerLengthMm}
          {...getCigarDimensions(cigar)}
        />
        <Ruler width={width} lengthMm={rulerLengthMm} />
      </View>
    </HeroCard>
  );
}
