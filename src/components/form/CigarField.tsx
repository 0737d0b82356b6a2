import {useMemo, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findRecentTastings} from '../../domain/diary/recentValues';
import {useTastings} from '../../hooks/diary/useTastings';
import {Chip, ChipRow} from '../Chip';
import {TextField} from './TextField';

const RECENT_CIGAR_COUNT = 6;

interface CigarValues {
  cigarName: string;
  registerCigarId: string | null;
}

export interface CigarSelection extends CigarValues {
  vitola: string | null;
}

/** Edits `cigarName` and `registerCigarId` of the enclosing FormProvider. */
export function CigarField({
  onSelect,
}: {
  onSelect?: (selection: CigarSelection) => void;
}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {control, setValue} = useFormContext<CigarValues>();
  const cigarName = useWatch({control, name: 'cigarName'});
  const tastings = useTastings();
  const recentTastings = useMemo(
    () => findRecentTastings(tastings, 'cigarName', RECENT_CIGAR_COUNT),
    [tastings],
  );

  function selectCigar(selection: CigarSelection): void {
    setValue('cigarName', selection.cigarName, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setValue('registerCigarId', selection.registerCigarId);
    onSelect?.(selection);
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
        onChangeText={text =>
          selectCigar({cigarName: text, registerCigarId: null, vitola: null})
        }
      />
      {recentTastings.length > 0 && (
        <ChipRow>
          {recentTastings.map(tasting => (
            <Chip
              key={tasting.id}
              label={tasting.cigarName}
              isSelected={tasting.cigarName === cigarName}
              onPress={() => selectCigar(tasting)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
