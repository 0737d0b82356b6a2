import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BandLogo} from '../../../components/drawings/BandLogo';
import {CigarIllustration} from '../../../components/drawings/CigarIllustration';
import {GuillochePattern} from '../../../components/drawings/GuillochePattern';
import {RatingStars} from '../../../components/RatingStars';
import {ThemeScope} from '../../../components/ThemeScope';
import {HERO_GRADIENT} from '../../../constants/theme';
import {
  SHARE_CARD_LAYOUT_WIDTH,
  SHARE_CARD_SIZE,
  type FittedText,
  type ShareCardContent,
} from '../../../domain/diary/shareCard';
import {
  scaleCigarLength,
  type CigarDimensions,
} from '../../../domain/register/cigarDimensions';
import {joinDetails} from '../../../i18n/formatting';
import {formatFlavour} from '../diaryFormatting';

const DEFAULT_CIGAR_WIDTH = 160;
const MAX_CIGAR_WIDTH = 290;

interface CardTextProps extends FittedText {
  variant: 'display' | 'quotation' | 'overline';
  scale: number;
}

function CardText({
  text,
  fontSize,
  maxLineCount,
  variant,
  scale,
}: CardTextProps): ReactNode {
  const isOverline = variant === 'overline';
  return (
    <AppText
      variant={variant}
      allowFontScaling={false}
      numberOfLines={maxLineCount}
      textBreakStrategy="balanced"
      lineBreakStrategyIOS="push-out"
      className="self-stretch text-center"
      style={{
        fontSize: fontSize * scale,
        lineHeight: fontSize * scale * (isOverline ? 1.5 : 1.2),
        letterSpacing: isOverline ? 1.2 * scale : 0,
      }}>
      {text}
    </AppText>
  );
}

interface ShareCardProps {
  content: ShareCardContent;
  dimensions: CigarDimensions | undefined;
  width: number;
}

/** The same picture at any `width`, whatever the colour scheme and text size. */
export function ShareCard({
  content,
  dimensions,
  width,
}: ShareCardProps): ReactNode {
  const {t} = useTranslation('diary');
  const scale = width / SHARE_CARD_LAYOUT_WIDTH;
  const height = (width * SHARE_CARD_SIZE.heightPx) / SHARE_CARD_SIZE.widthPx;
  const cigarWidth = dimensions
    ? scaleCigarLength(dimensions.lengthMm, MAX_CIGAR_WIDTH)
    : DEFAULT_CIGAR_WIDTH;
  const flavourText = joinDetails(
    ...content.flavours.map(formatFlavour),
    content.omittedFlavourCount > 0
      ? t('flavours.more', {count: content.omittedFlavourCount})
      : null,
  );

  return (
    <ThemeScope
      scheme="dark"
      accessible
      className="overflow-hidden"
      style={{
        width,
        height,
        padding: 14 * scale,
        backgroundColor: HERO_GRADIENT.end,
      }}>
      <View
        className="flex-1 border-border"
        style={{borderWidth: scale, padding: 16 * scale}}>
        <View
          className="grow items-center justify-center"
          style={{gap: 12 * scale}}>
          <BandLogo width={66 * scale} />
          <CardText variant="display" scale={scale} {...content.name} />
          <RatingStars
            rating={content.rating}
            size={19 * scale}
            allowFontScaling={false}
          />
          <CigarIllustration width={cigarWidth * scale} {...dimensions} />
          {content.line && (
            <CardText
              variant="quotation"
              scale={scale}
              {...content.line}
              text={t('quotation', {line: content.line.text})}
            />
          )}
          {flavourText ? (
            <CardText
              variant="overline"
              scale={scale}
              text={flavourText}
              fontSize={9.5}
              maxLineCount={3}
            />
          ) : null}
        </View>
        {/* Long content shrinks this view, which moves the pattern further off the card. */}
        <View className="shrink" style={{height: 84 * scale}}>
          <View
            className="absolute inset-x-0 items-center"
            style={{top: 6 * scale}}>
            <GuillochePattern size={420 * scale} />
          </View>
        </View>
      </View>
    </ThemeScope>
  );
}
