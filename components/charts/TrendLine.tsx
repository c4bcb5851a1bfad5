import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { tint, type Tone } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { useExportSheet } from '../exports/exportSources';
import { fontStyles } from '../ui/Text';

interface TrendLineProps {
  label: string;
  points: { label: string; value: number }[];
  /** Must return short text: it labels the points and the target. */
  formatValue(value: number): string;
  /** Defaults to the largest value. The scale starts at 0. */
  maxValue?: number;
  target?: number;
  tone?: Tone;
}

const chartHeight = 180;
const padding = { top: 22, bottom: 24, horizontal: 32 };
const minLabelSpacing = 64;

export function TrendLine({
  label,
  points,
  formatValue,
  maxValue,
  target,
  tone = 'primary',
}: TrendLineProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  useExportSheet({
    name: label,
    items: points,
    columns: [
      { title: 'When', getValue: (point) => point.label },
      {
        title: label,
        format: 'percent',
        getValue: ({ value }) => (maxValue === 100 ? value : formatValue(value)),
      },
    ],
  });
  const scaleMax = maxValue ?? Math.max(1, ...points.map((point) => point.value));
  const plotWidth = Math.max(1, width - 2 * padding.horizontal);
  const baselineY = chartHeight - padding.bottom;
  const lastIndex = points.length - 1;
  const getX = (index: number) => padding.horizontal + plotWidth * (lastIndex > 0 ? index / lastIndex : 0.5);
  const getY = (value: number) => baselineY - ((baselineY - padding.top) * Math.max(0, value)) / scaleMax;
  const linePoints = points.map((point, index) => `${getX(index)},${getY(point.value)}`).join(' ');
  const labelInterval = Math.max(1, Math.ceil((lastIndex * minLabelSpacing) / plotWidth));
  const description = points.map((point) => `${point.label}: ${formatValue(point.value)}`).join(', ');
  const labelStyle = { ...fontStyles.regular, fontSize: 11, fill: colors.muted };

  /** Above the point, or below it when the target line would cross the label. */
  function getValueLabelY(value: number) {
    const distanceBelowTarget = target === undefined ? 0 : getY(value) - getY(target);
    return getY(value) + (distanceBelowTarget > 6 && distanceBelowTarget < 22 ? 18 : -10);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${description}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={chartHeight}>
        {[0, scaleMax].map((value) => (
          <Line key={value} x1={0} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
        ))}
        {target !== undefined && (
          <Line
            x1={0}
            x2={width}
            y1={getY(target)}
            y2={getY(target)}
            stroke={colors.muted}
            strokeDasharray="4 4"
          />
        )}
        <Polygon
          points={`${getX(0)},${baselineY} ${linePoints} ${getX(lastIndex)},${baselineY}`}
          fill={tint(colors.fill[tone])}
        />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.fill[tone]}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map((point, index) => (
          <G key={index}>
            <Circle
              cx={getX(index)}
              cy={getY(point.value)}
              r={4}
              fill={colors.card}
              stroke={colors.fill[tone]}
              strokeWidth={2}
            />
            {(lastIndex - index) % labelInterval === 0 && (
              <>
                <SvgText
                  {...labelStyle}
                  {...fontStyles.semibold}
                  fill={colors.text}
                  x={getX(index)}
                  y={getValueLabelY(point.value)}
                  textAnchor="middle"
                >
                  {formatValue(point.value)}
                </SvgText>
                <SvgText {...labelStyle} x={getX(index)} y={chartHeight - 6} textAnchor="middle">
                  {point.label}
                </SvgText>
              </>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
