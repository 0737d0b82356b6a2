import {useState, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {TextField} from '../../../components/form/TextField';
import {Icon} from '../../../components/Icon';
import type {IconName} from '../../../components/icons';
import {getBoxingDay, parseBoxCode} from '../../../domain/humidor/boxCode';
import {useAnnouncement} from '../../../hooks/app/useAnnouncement';
import {useToday} from '../../../hooks/app/useClock';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {BoxFormInput} from '../boxForm';
import {describeMissingFactory} from '../humidorText';

// A modern factory code has three letters, and some (ESL, ASU) are also dates of 1985–98.
const FACTORY_CODE_LENGTH = 3;

interface DecodeResultProps {
  icon: IconName;
  title: string;
  detail: string | null;
}

function DecodeResult({icon, title, detail}: DecodeResultProps): ReactNode {
  useAnnouncement(title);
  return (
    <View accessible className="flex-row items-center gap-1.5">
      <Icon name={icon} size={17} isFilled />
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
    </View>
  );
}

export function BoxCodeField(): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'code'});
  const {control} = useFormContext<BoxFormInput>();
  const boxCode = useWatch({control, name: 'boxCode'});
  const [isFocused, setIsFocused] = useState(false);
  const today = useToday();
  const isTypingFactory =
    isFocused && boxCode.trim().length <= FACTORY_CODE_LENGTH;
  const parsedCode = isTypingFactory ? null : parseBoxCode(boxCode, today);
  // While the field has focus, the code may be incomplete.
  const isFailureShown = !parsedCode && !isFocused && boxCode.trim() !== '';

  return (
    <View className="gap-1.5">
      <TextField
        control={control}
        name="boxCode"
        label={t('label')}
        placeholder={t('placeholder')}
        hint={parsedCode || isFailureShown ? undefined : t('hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {parsedCode && (
        <DecodeResult
          icon="checkCircle"
          title={joinDetails(
            parsedCode.factory &&
              t('factoryName', {factory: parsedCode.factory}),
            formatDate(getBoxingDay(parsedCode), 'monthYear'),
          )}
          detail={describeMissingFactory(parsedCode)}
        />
      )}
      {isFailureShown && (
        <DecodeResult
          icon="info"
          title={t('notDecoded')}
          detail={t('savedAsTyped')}
        />
      )}
    </View>
  );
}
