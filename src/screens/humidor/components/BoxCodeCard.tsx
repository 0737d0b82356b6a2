import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FactRow} from '../../../components/FactRow';
import {FONT_FAMILIES} from '../../../constants/theme';
import {
  getBoxingDay,
  parseBoxCode,
  type ParsedBoxCode,
} from '../../../domain/humidor/boxCode';
import {useToday} from '../../../hooks/app/useClock';
import {formatDate} from '../../../i18n/formatting';
import {describeMissingFactory, formatTimeSpan} from '../humidorText';

const STAMP_TEXT_STYLE = {fontFamily: FONT_FAMILIES.semiBold, letterSpacing: 5};

function DecodedFacts({parsedCode}: {parsedCode: ParsedBoxCode}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'code'});
  const today = useToday();
  const boxingDay = getBoxingDay(parsedCode);
  const factoryNote = describeMissingFactory(parsedCode);
  const facts = [
    {label: t('factory'), value: parsedCode.factory ?? parsedCode.factoryCode},
    {label: t('boxed'), value: formatDate(boxingDay, 'shortMonthYear')},
    {label: t('age'), value: formatTimeSpan(boxingDay, today)},
  ];
  return (
    <>
      <FactRow facts={facts.filter(fact => fact.value !== '')} />
      {factoryNote ? <AppText variant="caption">{factoryNote}</AppText> : null}
    </>
  );
}

export function BoxCodeCard({boxCode}: {boxCode: string}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'code'});
  const parsedCode = parseBoxCode(boxCode, useToday());
  return (
    <Card className="gap-3">
      <View className="max-w-full self-center rounded-[14px] border border-primary p-0.5">
        <View className="rounded-[11px] border border-primary py-2.5 pl-5 pr-4">
          <AppText
            variant="heading"
            className="text-center"
            style={STAMP_TEXT_STYLE}>
            {parsedCode ? boxCode.toUpperCase() : boxCode}
          </AppText>
        </View>
      </View>
      {parsedCode ? (
        <DecodedFacts parsedCode={parsedCode} />
      ) : (
        <AppText variant="caption" className="text-center">
          {t('notDecoded')}
        </AppText>
      )}
    </Card>
  );
}
