import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {CigarOption} from '../../domain/register/cigarOptions';
import {useIsNarrowWindow} from '../../hooks/app/useIsNarrowWindow';
import {joinDetails} from '../../i18n/formatting';
import {AppText} from '../AppText';
import {Divider} from '../Divider';
import {CigarThumbnail} from '../drawings/CigarThumbnail';
import {Icon} from '../Icon';

interface CigarSuggestionsProps {
  options: CigarOption[];
  typedName: string;
  onSelect: (option: CigarOption) => void;
  onKeepTypedName: () => void;
}

export function CigarSuggestions({
  options,
  typedName,
  onSelect,
  onKeepTypedName,
}: CigarSuggestionsProps): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="mt-1 rounded-field border border-border bg-surface px-4">
      {options.map(option => (
        <Fragment key={option.nameKey}>
          <Pressable
            role="button"
            aria-label={option.cigarName}
            onPress={() => onSelect(option)}
            className="min-h-control flex-row items-center gap-3 py-1.5 active:opacity-60">
            <View className="flex-1">
              <AppText variant="bodyMedium" numberOfLines={2}>
                {option.cigarName}
              </AppText>
              <AppText variant="caption" numberOfLines={2}>
                {joinDetails(
                  option.vitola,
                  option.isInDiary ? t('inDiary') : null,
                )}
              </AppText>
            </View>
            {option.cigar && !isNarrow && (
              <CigarThumbnail cigar={option.cigar} />
            )}
          </Pressable>
          <Divider />
        </Fragment>
      ))}
      <Pressable
        role="button"
        onPress={onKeepTypedName}
        className="min-h-touch flex-row items-center gap-2 py-1.5 active:opacity-60">
        <Icon name="edit" size={16} />
        <AppText variant="captionMedium" numberOfLines={2} className="flex-1">
          {t('keepTypedName', {name: typedName.trim()})}
        </AppText>
      </Pressable>
    </View>
  );
}
