import { StyleSheet, View } from 'react-native';
import type { AttendanceStatus } from '@chalkline/domain/attendance/rules';
import { formatDay } from '@chalkline/domain/dates';
import { radius, tint } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { Text } from '../ui/Text';
import { statusStyles } from './presentation';

const dayStyles = { ...statusStyles, holiday: { label: 'Holiday', letter: 'H', tone: 'secondary' } } as const;

export const dayLegend = Object.values(dayStyles)
  .map(({ letter, label }) => `${letter}\u00a0${label.toLowerCase()}`)
  .join(' · ');

/** A day of the month above the letter of its status. */
export function DayCell({
  date,
  status,
  outlined,
}: {
  date: string;
  status?: AttendanceStatus | 'holiday';
  outlined?: boolean;
}) {
  const colors = useColors();
  const style = status && dayStyles[status];
  const solid = status === 'absent';
  const tintColor = style && tint(colors.fill[style.tone]);
  const textProps = {
    variant: 'caption',
    muted: !style,
    tone: style?.tone,
    color: solid ? colors.card : undefined,
    maxFontSizeMultiplier: 1.5,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDay(date)}: ${style?.label ?? 'Not marked'}`}
      style={[
        styles.cell,
        { backgroundColor: solid ? colors.ink.danger : tintColor },
        outlined && { borderColor: colors.solid },
      ]}
    >
      <Text {...textProps}>{Number(date.slice(8))}</Text>
      <Text {...textProps} weight="bold">
        {style?.letter ?? '\u00a0'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
