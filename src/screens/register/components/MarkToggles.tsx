import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {MARK_NAMES} from '../../../domain/register/marks';
import {useIsNarrowWindow} from '../../../hooks/app/useIsNarrowWindow';
import {
  useCigarMarks,
  useToggleCigarMark,
} from '../../../hooks/register/useCigarMarks';
import {MARK_ICONS} from '../markIcons';

export function MarkToggles({cigarId}: {cigarId: string}): ReactNode {
  const {t} = useTranslation('register', {keyPrefix: 'marks'});
  const mark = useCigarMarks().get(cigarId);
  const toggleAction = useToggleCigarMark(cigarId);
  const widthClass = useIsNarrowWindow() ? 'flex-auto' : 'flex-1';
  return (
    <View className="flex-row gap-2">
      {MARK_NAMES.map(markName => {
        const isChecked = mark?.[markName] ?? false;
        const color = isChecked ? 'onPrimary' : 'textPrimary';
        return (
          <Pressable
            key={markName}
            role="checkbox"
            aria-label={t(markName)}
            aria-checked={isChecked}
            onPress={() => toggleAction.run(markName)}
            className={`${widthClass} items-center gap-1 rounded-card px-1 py-3.5 active:opacity-70 ${isChecked ? 'bg-primary' : 'bg-surface'}`}>
            <Icon
              name={MARK_ICONS[markName]}
              color={color}
              isFilled={isChecked}
            />
            <AppText
              variant="captionMedium"
              color={color}
              maxFontSizeMultiplier={1.3}
              className="text-center">
              {t(markName)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
