import {intersection} from 'es-toolkit/array/intersection';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {
  FLAVOUR_FAMILIES,
  FLAVOUR_TAGS_BY_FAMILY,
  type FlavourFamily,
} from '../../../domain/diary/flavours';
import {useTheme} from '../../../hooks/app/useTheme';

// Lengths are fractions of the wheel's diameter, from its centre.
const OUTER_RADIUS = 0.5;
const INNER_RADIUS = 0.2;
const LABEL_RADIUS = (OUTER_RADIUS + INNER_RADIUS) / 2;
const SECTOR_DEGREES = 360 / FLAVOUR_FAMILIES.length;
const SECTOR_GAP = 4;
// The wheel does not grow with the text.
const MAX_FONT_SCALE = 1.3;

/** `degrees` is measured clockwise from the top. */
function getPoint(radius: number, degrees: number): [x: number, y: number] {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

/** Returns the outline of the top sector. */
function buildSectorPath(size: number): string {
  const outer = OUTER_RADIUS * size;
  const inner = INNER_RADIUS * size;
  const edge = SECTOR_DEGREES / 2;
  return (
    `M${getPoint(outer, -edge)}A${outer} ${outer} 0 0 1 ${getPoint(outer, edge)}` +
    `L${getPoint(inner, edge)}A${inner} ${inner} 0 0 0 ${getPoint(inner, -edge)}Z`
  );
}

interface FlavourWheelProps {
  size: number;
  tags: string[];
  openFamily: FlavourFamily;
  onFamilyPress: (family: FlavourFamily) => void;
}

/** A touch target rotated onto its sector, with an upright label and one dot per selected tag. */
function SectorButton({
  family,
  size,
  tags,
  openFamily,
  onFamilyPress,
}: FlavourWheelProps & {family: FlavourFamily}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'flavours'});
  const degrees = FLAVOUR_FAMILIES.indexOf(family) * SECTOR_DEGREES;
  const [x, y] = getPoint(LABEL_RADIUS * size, degrees);
  const width = (2 * Math.PI * LABEL_RADIUS * size) / FLAVOUR_FAMILIES.length;
  const height = (OUTER_RADIUS - INNER_RADIUS) * size;
  const selectedTags = intersection<string>(
    tags,
    FLAVOUR_TAGS_BY_FAMILY[family],
  );
  const isOpen = family === openFamily;
  const label = t(`families.${family}`);

  return (
    <Pressable
      role="radio"
      aria-label={
        selectedTags.length > 0
          ? t('familySummary', {family: label, count: selectedTags.length})
          : label
      }
      aria-checked={isOpen}
      onPress={() => onFamilyPress(family)}
      className="absolute items-center justify-center active:opacity-60"
      style={{
        width,
        height,
        left: (size - width) / 2 + x,
        top: (size - height) / 2 + y,
        transform: [{rotate: `${degrees}deg`}],
      }}>
      <View
        className="items-center gap-0.5 pt-1.5"
        style={{transform: [{rotate: `${-degrees}deg`}]}}>
        <AppText
          variant="captionMedium"
          color={isOpen ? 'onPrimary' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        <View className="h-[5px] flex-row gap-0.5">
          {selectedTags.map(tag => (
            <View
              key={tag}
              className={`w-[5px] rounded-full ${isOpen ? 'bg-on-primary' : 'bg-primary'}`}
            />
          ))}
        </View>
      </View>
    </Pressable>
  );
}

export function FlavourWheel(props: FlavourWheelProps): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'flavours'});
  const {colors} = useTheme();
  const {size, tags, openFamily} = props;
  const sectorPath = buildSectorPath(size);
  return (
    <View
      role="radiogroup"
      aria-label={t('wheel')}
      className="items-center justify-center self-center"
      style={{width: size, height: size}}>
      <View aria-hidden className="absolute inset-0">
        <Svg
          width={size}
          height={size}
          viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          {FLAVOUR_FAMILIES.map((family, index) => (
            <Path
              key={family}
              d={sectorPath}
              transform={`rotate(${index * SECTOR_DEGREES})`}
              fill={
                family === openFamily ? colors.primary : colors.surfaceMuted
              }
              stroke={colors.surface}
              strokeWidth={SECTOR_GAP}
            />
          ))}
        </Svg>
      </View>
      <View accessible className="items-center">
        <AppText variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {tags.length}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('chosen')}
        </AppText>
      </View>
      {FLAVOUR_FAMILIES.map(family => (
        <SectorButton key={family} family={family} {...props} />
      ))}
    </View>
  );
}
