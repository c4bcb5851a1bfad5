import { useState } from 'react';
import { listOutcomes, type Outcome } from '@chalkline/domain/outcomes/outcomes';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useAll } from '@/hooks/useRead';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Section } from '../ui/Layout';
import { EmptyState, Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { OutcomeSheet } from './OutcomeSheet';

export function CourseOutcomes({ courseId }: { courseId: string }) {
  const read = useAll(listOutcomes, { courseId });
  const [sheet, setSheet] = useState<{ outcome?: Outcome }>();
  const unmappedCodes = (read.data ?? []).filter(({ mapped }) => !mapped).map(({ code }) => code);
  return (
    <Section
      title="Outcomes"
      action={<Button compact variant="text" icon="add" label="New outcome" onPress={() => setSheet({})} />}
    >
      {unmappedCodes.length > 0 && (
        <Banner tone="warning" message={`No exam of this year assesses ${unmappedCodes.join(', ')}`} />
      )}
      <Loaded read={read}>
        {(outcomes) =>
          outcomes.length === 0 ? (
            <EmptyState topic={topics.outcomes} message="No outcomes for this course yet" />
          ) : (
            <Table
              items={outcomes}
              getRow={({ code, text, target, mapped }) => ({
                title: dotted(code, text),
                subtitle: dotted(`Target ${target}%`, !mapped && 'Not assessed'),
                topic: mapped ? topics.outcomes : { icon: 'warning', tone: 'warning' },
              })}
              onItemPress={(outcome) => setSheet({ outcome })}
            />
          )
        }
      </Loaded>
      {sheet && (
        <OutcomeSheet courseId={courseId} outcome={sheet.outcome} onClose={() => setSheet(undefined)} />
      )}
    </Section>
  );
}
