import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text as SvgText} from 'react-native-svg';
import type {NumberRange} from '../../../constants/limits';
import {FONT_FAMILIES} from '../../../constants/theme';
import type {
  ChartPoint,
  ChartSeries,
} from '../../../domain/conditions/chartSeries';
import {useToday} from '../../../hooks/app/useClock';
import {useTheme} from '../../../hooks/app/useTheme';
import {formatRelativeDay} from '../../../i18n/formatting';

// Lengths are points, measured from the top left of the chart.
const HEIGHT = 128;
const PLOT = {left: 28, top: 12, bottom: 96};
const LINE_INSET = 8;
const LABEL_SIZE = 11;
const LABEL_MAX_FONT_SCALE = 1.4;
const MARKER_RADIUS = 6;

interface LineChartProps {
  series: ChartSeries;
  safeRange: NumberRange;
  startAt: number;
  endAt: number;
  /** Replaces the chart for screen readers. */
  summary: string;
}

/** Shades `safeRange`, and marks each outlier with a triangle that points away from it. */
export function LineChart({
  series,
  safeRange,
  startAt,
  endAt,
  summary,
}: LineChartProps): ReactNode {
  const {colors} = useTheme();
  const today = useToday();
  const [width, setWidth] = useState(0);
  // SVG text ignores the system's text size.
  const {fontScale} = useWindowDimensions();
  const labelSize = LABEL_SIZE * Math.min(fontScale, LABEL_MAX_FONT_SCALE);
  const minValue = Math.min(Math.floor(series.minValue), safeRange.min);
  const maxValue = Math.max(Math.ceil(series.maxValue), safeRange.max);
  const latestPoint = series.points.at(-1);

  function getX(at: number): number {
    const lineWidth = width - PLOT.left - 2 * LINE_INSET;
    const fraction = (at - startAt) / (endAt - startAt);
    return PLOT.left + LINE_INSET + fraction * lineWidth;
  }

  function getY(value: number): number {
    const fraction = (value - minValue) / (maxValue - minValue);
    return PLOT.bottom - fraction * (PLOT.bottom - PLOT.top);
  }

  function formatCoordinates({at, value}: ChartPoint): string {
    return `${getX(at)} ${getY(value)}`;
  }

  function buildMarkerPath(point: ChartPoint): string {
    const tip = point.value > safeRange.max ? -MARKER_RADIUS : MARKER_RADIUS;
    return `M${formatCoordinates(point)}m0 ${tip}l${MARKER_RADIUS} ${-1.75 * tip}h${-2 * MARKER_RADIUS}Z`;
  }

  const safeBounds = [safeRange.min, safeRange.max];
  const separateExtremes = [minValue, maxValue].filter(value =>
    safeBounds.every(
      bound => Math.abs(getY(value) - getY(bound)) > labelSize + 2,
    ),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{height: HEIGHT}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect
            x={PLOT.left}
            y={getY(safeRange.max)}
            width={width - PLOT.left}
            height={getY(safeRange.min) - getY(safeRange.max)}
            rx={8}
            fill={colors.surfaceMuted}
          />
          <G
            fill={colors.textSecondary}
            fontFamily={FONT_FAMILIES.regular}
            fontSize={labelSize}>
            {[...safeBounds, ...separateExtremes].map(value => (
              <SvgText key={value} x={0} y={getY(value) + labelSize / 3}>
                {value}
              </SvgText>
            ))}
            <SvgText x={PLOT.left} y={HEIGHT - 4}>
              {formatRelativeDay(startAt, today)}
            </SvgText>
            <SvgText x={width} y={HEIGHT - 4} textAnchor="end">
              {formatRelativeDay(endAt, today)}
            </SvgText>
          </G>
          <G stroke={colors.primary} strokeWidth={1.8} strokeLinejoin="round">
            <Path
              d={`M${series.points.map(formatCoordinates).join('L')}`}
              fill="none"
              strokeLinecap="round"
            />
            {latestPoint && (
              <Circle
                cx={getX(latestPoint.at)}
                cy={getY(latestPoint.value)}
                r={2.5}
                fill={colors.primary}
              />
            )}
            <Path
              d={series.outliers.map(buildMarkerPath).join('')}
              fill={colors.surface}
            />
          </G>
        </Svg>
      )}
    </View>
  );
}
