import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { dayName, weekday } from '@chalkline/domain/dates';
import { schoolDays, type Slot } from '@chalkline/domain/timetable';
import { radius, tint } from '@/constants/theme';
import { themedStyles, useColors } from '@/contexts/appearance';
import { useClock, useInstitution } from '@/hooks/useProfile';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import {
  findSlotsAt,
  formatPeriodStart,
  getSlotDetails,
  getSlotTitle,
  getSlotTone,
  listPeriods,
  type TimetableOwner,
} from './slots';

export interface TimetableViewProps {
  slots: Slot[];
  owner: TimetableOwner;
  /** Receives an existing slot, or the day and period of an empty cell. Omit for read-only. */
  onEdit?(slot: Partial<Slot>): void;
}

const defaultPeriodCount = 8;
const cellGap = 6;
const baseDayWidth = 132;
const maxDayWidth = 204;
const baseHeaderHeight = 20;
const baseRowHeight = 56;

function SlotCell({ slot, slots, owner, onEdit }: TimetableViewProps & { slot: Slot }) {
  const styles = useStyles();
  const tone = getSlotTone(slot, slots);
  const style = [styles.slot, { backgroundColor: tint(useColors().fill[tone]) }];
  const content = (
    <>
      <Text weight="semibold" tone={tone} numberOfLines={3}>
        {getSlotTitle(slot)}
      </Text>
      {getSlotDetails(slot, owner).map((detail, index) => (
        <Text key={index} variant="caption" tone="neutral" numberOfLines={2}>
          {detail}
        </Text>
      ))}
    </>
  );
  const description = `${getSlotTitle(slot)}, ${dayName(slot.day)} period ${slot.period}`;
  if (!onEdit)
    return (
      <View
        accessible
        role="group"
        aria-label={[description, ...getSlotDetails(slot, owner)].join(', ')}
        style={style}
      >
        {content}
      </View>
    );
  return (
    <Touchable label={`Edit ${description}`} onPress={() => onEdit(slot)} style={style}>
      {content}
    </Touchable>
  );
}

export function WeekGrid({ slots, owner, onEdit }: TimetableViewProps) {
  const styles = useStyles();
  const institution = useInstitution();
  const currentDay = weekday(useClock().today);
  const periods = listPeriods(slots, onEdit ? institution.bellTimes.length || defaultPeriodCount : 0);
  const { fontScale } = useWindowDimensions();
  const dayWidth = Math.min(baseDayWidth * fontScale, maxDayWidth);
  const dayStyle = { width: dayWidth, flexGrow: 1 };
  const headerStyle = { height: baseHeaderHeight * fontScale };
  const scrollViewRef = useRef<ScrollView>(null);
  // The period column is outside the scroll view, so it copies each row's measured height.
  const [heightsByPeriod, setHeightsByPeriod] = useState<Record<number, number>>({});

  function recordRowHeight(period: number, height: number) {
    // A browser reports 0 while the tab is hidden.
    if (height === 0 || height === heightsByPeriod[period]) return;
    setHeightsByPeriod((heights) => ({ ...heights, [period]: height }));
  }

  function scrollToCurrentDay() {
    const dayIndex = Math.max(0, schoolDays.indexOf(currentDay));
    scrollViewRef.current?.scrollTo({ x: dayIndex * (dayWidth + cellGap), animated: false });
  }

  return (
    <Card style={styles.card}>
      <Stack gap={cellGap} style={styles.periodColumn}>
        <View style={headerStyle} />
        {periods.map((period) => (
          <View key={period} style={[styles.periodCell, { height: heightsByPeriod[period] }]}>
            <Text weight="bold">{`P${period}`}</Text>
            <Text variant="caption" muted>
              {formatPeriodStart(institution, period)}
            </Text>
          </View>
        ))}
      </Stack>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        tabIndex={0}
        onLayout={scrollToCurrentDay}
        contentContainerStyle={styles.scrollContent}
      >
        <Stack gap={cellGap} style={styles.grid}>
          <Row gap={cellGap} style={headerStyle}>
            {schoolDays.map((day) => (
              <Text
                key={day}
                weight="bold"
                align="center"
                tone={day === currentDay ? 'primary' : undefined}
                style={dayStyle}
              >
                {day === currentDay ? `${dayName(day)} · today` : dayName(day)}
              </Text>
            ))}
          </Row>
          {periods.map((period) => (
            <Row
              key={period}
              gap={cellGap}
              align="stretch"
              style={{ minHeight: baseRowHeight * fontScale }}
              onLayout={({ nativeEvent: { layout } }) => recordRowHeight(period, layout.height)}
            >
              {schoolDays.map((day) => {
                const cellSlots = findSlotsAt(slots, day, period);
                return (
                  <Stack key={day} gap={4} style={dayStyle}>
                    {cellSlots.map((slot) => (
                      <SlotCell key={slot.id} slot={slot} slots={slots} owner={owner} onEdit={onEdit} />
                    ))}
                    {cellSlots.length === 0 && onEdit && (
                      <Touchable
                        label={`Add ${dayName(day)} period ${period}`}
                        onPress={() => onEdit({ day, period })}
                        style={styles.emptyCell}
                      >
                        <Icon name="add" />
                      </Touchable>
                    )}
                    {cellSlots.length === 0 && !onEdit && <View style={styles.emptyCell} />}
                  </Stack>
                );
              })}
            </Row>
          ))}
        </Stack>
      </ScrollView>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  grid: { flexGrow: 1, padding: 12, paddingLeft: 0 },
  periodColumn: { padding: 12, paddingRight: 8 },
  periodCell: { justifyContent: 'center' },
  slot: { flexGrow: 1, padding: 8, borderRadius: radius.badge },
  emptyCell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.page,
  },
}));
