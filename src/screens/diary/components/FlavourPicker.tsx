import {xor} from 'es-toolkit/array/xor';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Divider} from '../../../components/Divider';
import {
  FLAVOUR_TAGS_BY_FAMILY,
  type FlavourFamily,
} from '../../../domain/diary/flavours';
import {useGateways} from '../../../hooks/app/useAppDependencies';
import {useCardContentWidth} from '../../../hooks/app/useCardContentWidth';
import {joinDetails} from '../../../i18n/formatting';
import {formatFlavour} from '../diaryFormatting';
import {FlavourWheel} from './FlavourWheel';

const MAX_WHEEL_SIZE = 300;

interface FlavourPickerProps {
  tags: string[];
  onChange: (tags: string[]) => void;
}

export function FlavourPicker({tags, onChange}: FlavourPickerProps): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'flavours'});
  const {haptics} = useGateways();
  const [openFamily, setOpenFamily] = useState<FlavourFamily>('wood');
  const wheelSize = Math.min(useCardContentWidth(), MAX_WHEEL_SIZE);

  function toggleTag(tag: string): void {
    haptics.triggerFeedback('selection');
    onChange(xor(tags, [tag]));
  }

  return (
    <Card className="gap-3">
      <AppText variant="overline">{t('title')}</AppText>
      <FlavourWheel
        size={wheelSize}
        tags={tags}
        openFamily={openFamily}
        onFamilyPress={setOpenFamily}
      />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {FLAVOUR_TAGS_BY_FAMILY[openFamily].map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={formatFlavour(tag)}
            isSelected={tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </View>
      <Divider />
      <AppText
        variant={tags.length > 0 ? 'captionMedium' : 'caption'}
        className="text-center">
        {tags.length > 0 ? joinDetails(...tags.map(formatFlavour)) : t('hint')}
      </AppText>
    </Card>
  );
}
