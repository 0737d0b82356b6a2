import {useState, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {
  findCigarOption,
  type CigarOption,
} from '../../domain/register/cigarOptions';
import {rankSearchMatches} from '../../domain/search';
import {useCigarOptions} from '../../hooks/register/useCigarOptions';
import {useRegisterCigar} from '../../hooks/register/useRegisterCigars';
import {Chip, ChipRow} from '../Chip';
import {CigarThumbnail} from '../drawings/CigarThumbnail';
import {CigarSuggestions} from './CigarSuggestions';
import {TextField} from './TextField';

const RECENT_CIGAR_COUNT = 6;
const SUGGESTION_COUNT = 4;
const AVERAGE_CHARACTER_WIDTH = 8;
// The page margins, the field's padding and a typical thumbnail.
const RESERVED_WIDTH = 150;

interface CigarValues {
  cigarName: string;
  registerCigarId: string | null;
}

export interface CigarSelection extends CigarValues {
  vitola: string | null;
}

/**
 * Edits `cigarName` and `registerCigarId` of the enclosing FormProvider. `onSelect` is called
 * for a chosen cigar and for each keystroke. A completely typed register name is linked too.
 */
export function CigarField({
  onSelect,
}: {
  onSelect?: (selection: CigarSelection) => void;
}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {control, setValue} = useFormContext<CigarValues>();
  const [typedName, linkedCigarId] = useWatch({
    control,
    name: ['cigarName', 'registerCigarId'],
  });
  const linkedCigar = useRegisterCigar(linkedCigarId);
  const options = useCigarOptions();
  const {width, fontScale} = useWindowDimensions();
  const canFitThumbnail =
    typedName.length * AVERAGE_CHARACTER_WIDTH * fontScale <
    width - RESERVED_WIDTH;
  const [isSearching, setIsSearching] = useState(false);
  const isExactName = options.some(option => option.cigarName === typedName);
  const suggestions =
    isSearching && !isExactName
      ? rankSearchMatches(options, typedName).slice(0, SUGGESTION_COUNT)
      : [];
  const recentOptions = options
    .slice(0, RECENT_CIGAR_COUNT)
    .filter(option => option.isInDiary);

  function linkCigar(selection: CigarSelection): void {
    setValue('registerCigarId', selection.registerCigarId);
    onSelect?.(selection);
  }

  function applyTypedName(cigarName: string): void {
    const option = findCigarOption(options, cigarName);
    linkCigar({
      cigarName,
      registerCigarId: option?.registerCigarId ?? null,
      vitola: option?.vitola ?? null,
    });
    setIsSearching(cigarName.trim() !== '');
  }

  function closeSuggestions(): void {
    setIsSearching(false);
    Keyboard.dismiss();
  }

  function selectOption(option: CigarOption): void {
    setValue('cigarName', option.cigarName, {
      shouldDirty: true,
      shouldValidate: true,
    });
    linkCigar(option);
    closeSuggestions();
  }

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="cigarName"
        label={t('cigar')}
        placeholder={t('cigarPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={applyTypedName}
        onEndEditing={() => setIsSearching(false)}
        suffix={
          linkedCigar &&
          canFitThumbnail && (
            <View className="-ml-2 pr-4">
              <CigarThumbnail cigar={linkedCigar} />
            </View>
          )
        }
      />
      {suggestions.length > 0 && (
        <CigarSuggestions
          options={suggestions}
          typedName={typedName}
          onSelect={selectOption}
          onKeepTypedName={closeSuggestions}
        />
      )}
      {suggestions.length === 0 && recentOptions.length > 0 && (
        <ChipRow>
          {recentOptions.map(option => (
            <Chip
              key={option.nameKey}
              label={option.cigarName}
              isSelected={option.cigarName === typedName}
              onPress={() => selectOption(option)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
