import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Rect, Text as SvgText} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FONT_FAMILIES} from '../../../constants/theme';
import type {MonthCount} from '../../../domain/diary/statistics';
import {useCardContentWidth} from '../../../hooks/app/useCardContentWidth';
import {useTheme} from '../../../hooks/app/useTheme';
import {formatDate} from '../../../i18n/formatting';

const MAX_BAR_HEIGHT = 100;
const EMPTY_BAR_HEIGHT = 2;
const BAR_GAP = 7;
const BAR_RADIUS = 6;
const LABEL_HEIGHT = 20;
const LABEL_FONT_SIZE = 11;
const LABEL_GAP = 6;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;

function MonthlyBars({months}: {months: MonthCount[]}): ReactNode {
  const {colors} = useTheme();
  const width = useCardContentWidth();
  const columnWidth = width / months.length;
  const maxCount = Math.max(1, ...months.map(month => month.count));

  return (
    <Svg width={width} height={BASELINE_Y + LABEL_HEIGHT}>
      {months.map(({monthStart, count}, index) => {
        const isCurrentMonth = index === months.length - 1;
        const barHeight = Math.max(
          (count / maxCount) * MAX_BAR_HEIGHT,
          EMPTY_BAR_HEIGHT,
        );
        const labelProps = {
          x: (index + 0.5) * columnWidth,
          textAnchor: 'middle',
          fontSize: LABEL_FONT_SIZE,
          fontFamily: isCurrentMonth
            ? FONT_FAMILIES.semiBold
            : FONT_FAMILIES.regular,
          fill: isCurrentMonth ? colors.textPrimary : colors.textSecondary,
        } as const;
        return (
          <G key={monthStart}>
            {count > 0 && (
              <SvgText {...labelProps} y={BASELINE_Y - barHeight - LABEL_GAP}>
                {String(count)}
              </SvgText>
            )}
            <Rect
              x={index * columnWidth + BAR_GAP / 2}
              y={BASELINE_Y - barHeight}
              width={columnWidth - BAR_GAP}
              height={barHeight}
              rx={Math.min(BAR_RADIUS, barHeight / 2)}
              fill={isCurrentMonth ? colors.primary : colors.border}
            />
            <SvgText
              {...labelProps}
              y={BASELINE_Y + LABEL_GAP + LABEL_FONT_SIZE}>
              {formatDate(monthStart, 'monthInitial')}
            </SvgText>
          </G>
        );
      })}
    </Svg>
  );
}

export function MonthlyChartCard({months}: {months: MonthCount[]}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'statistics'});
  const monthNames = months.map(month =>
    formatDate(month.monthStart, 'shortMonthYear'),
  );
  const summary = months
    .map(({monthStart, count}) =>
      t('monthSummary', {month: formatDate(monthStart, 'monthYear'), count}),
    )
    .join(' ');
  return (
    <Card className="gap-2">
      <AppText variant="overline" role="heading">
        {t('perMonth')}
      </AppText>
      <View accessible role="img" aria-label={summary} className="gap-1">
        <MonthlyBars months={months} />
        <View className="flex-row justify-between px-1">
          <AppText variant="badge" color="textSecondary">
            {monthNames[0]}
          </AppText>
          <AppText variant="badge" color="textSecondary">
            {monthNames[monthNames.length - 1]}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
