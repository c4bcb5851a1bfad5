import { useState } from 'react';
import { listSectionAttainment, type SectionAttainment } from '@chalkline/domain/outcomes/attainment';
import { createOutcome } from '@chalkline/domain/outcomes/outcomes';
import { dotted } from '@chalkline/domain/words';
import { BarChart, type Bar } from '@/components/charts/BarChart';
import { flaggedBadge, formatAttainment, onTrackBadge } from '@/components/outcomes/attainmentDisplay';
import { FlagRuleNote } from '@/components/outcomes/FlagRuleNote';
import { OutcomeDetail } from '@/components/outcomes/OutcomeDetail';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { SummaryCard } from '@/components/ui/Details';
import { Grid, Stack } from '@/components/ui/Layout';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

function createClassBar(outcome: SectionAttainment): Bar {
  const { code, text, target, averagePercent, studentCount, assessed, reached, flagged } = outcome;
  const counts = dotted(
    `${reached} of ${studentCount} reach ${target}%`,
    assessed < studentCount && `${studentCount - assessed} not assessed`,
  );
  return {
    label: dotted(code, text),
    value: averagePercent,
    valueText: formatAttainment(averagePercent),
    target,
    caption: assessed > 0 ? counts : `Target ${target}%`,
    tone: flagged ? 'danger' : 'success',
    badge: assessed > 0 && (flagged ? flaggedBadge : onTrackBadge),
  };
}

interface ClassOutcomesProps {
  sectionId: string;
  courseId: string;
  sectionLabel: string;
  outcomes: SectionAttainment[];
}

function ClassOutcomes({ sectionId, courseId, sectionLabel, outcomes }: ClassOutcomesProps) {
  const { can } = useProfile();
  const nav = useNav();
  const wide = useWide();
  const [selectedId, setSelectedId] = useState(outcomes.find(({ flagged }) => flagged)?.outcomeId);
  const selected = outcomes.find(({ outcomeId }) => outcomeId === selectedId) ?? outcomes[0];
  if (!selected) {
    return (
      <Screen>
        <EmptyState
          topic={topics.outcomes}
          message="No outcomes for this course yet"
          action={
            can(createOutcome) && { label: 'Add outcomes', onPress: () => nav.go('Course', { id: courseId }) }
          }
        />
      </Screen>
    );
  }

  const { outcomeId, code, courseTitle, assessed, reached } = selected;
  const assignButton = assessed > reached && (
    <Button
      label={`Assign module for ${code}`}
      onPress={() => nav.go('NewModule', { sectionId, outcomeId })}
    />
  );
  return (
    <Screen footer={assignButton}>
      <Grid columnCount={wide ? 2 : 1} gap={16}>
        <SummaryCard topic={topics.outcomes} title={courseTitle} subtitle={sectionLabel}>
          <Text variant="caption" muted>
            Each bar is the class average. The line across it is the target.
          </Text>
          <BarChart label="Class average by outcome" maxValue={100} bars={outcomes.map(createClassBar)} />
          <FlagRuleNote />
        </SummaryCard>
        <Stack gap={16}>
          <Chips
            label="Outcome"
            options={outcomes.map((outcome) => ({ value: outcome.outcomeId, label: outcome.code }))}
            value={outcomeId}
            onChange={setSelectedId}
          />
          <OutcomeDetail sectionId={sectionId} outcomeId={outcomeId} />
        </Stack>
      </Grid>
    </Screen>
  );
}

export default function ClassOutcomesScreen({
  sectionId,
  courseId,
}: {
  sectionId: string;
  courseId: string;
}) {
  const read = useRead(listSectionAttainment, { id: sectionId, courseId });
  return (
    <LoadedScreen read={read}>
      {({ items, sectionLabel }) => (
        <ClassOutcomes
          sectionId={sectionId}
          courseId={courseId}
          sectionLabel={sectionLabel}
          outcomes={items}
        />
      )}
    </LoadedScreen>
  );
}
