import type {ReactNode} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {Pressable, Text, type TextStyle} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FONT_FAMILIES} from '../../../constants/theme';
import type {PairingCriteria} from '../../../domain/pairings/suggestions';

const CHOICE_STYLE: TextStyle = {
  fontFamily: FONT_FAMILIES.serifItalic,
  textDecorationLine: 'underline',
};

interface CriteriaSummaryProps {
  criteria: PairingCriteria;
  onPress: () => void;
}

export function CriteriaSummary({
  criteria: {timeOfDay, plannedMinutes, strength},
  onPress,
}: CriteriaSummaryProps): ReactNode {
  const {t} = useTranslation('pairings');
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      <AppText variant="title">
        <Trans
          t={t}
          i18nKey={`summary.${timeOfDay}`}
          values={{
            plannedMinutes,
            strength: t(`strength.${strength}`).toLowerCase(),
          }}
          components={{choice: <Text style={CHOICE_STYLE} />}}
        />
      </AppText>
    </Pressable>
  );
}
