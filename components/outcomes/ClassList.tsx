import { useState } from 'react';
import {
  listClassAttainment,
  listInstitutionAttainment,
  type ClassAttainment,
} from '@chalkline/domain/outcomes/attainment';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useProfile } from '@/hooks/useProfile';
import { usePaged, useRead } from '@/hooks/useRead';
import { SectionFilter } from '../form/recordFilters';
import { YearChips } from '../results/YearChips';
import { Grid } from '../ui/Layout';
import { List } from '../ui/List';
import { createStatusColumn } from '../ui/statusColumn';
import type { Column } from '../ui/Table';
import { flaggedBadge, onTrackBadge } from './attainmentDisplay';
import { FlagRuleNote } from './FlagRuleNote';
import { PooledStats } from './PooledStats';
import { UnassessedClasses } from './UnassessedClasses';

const getClassBadge = ({ flaggedCount }: ClassAttainment) =>
  flaggedCount > 0 ? { ...flaggedBadge, label: `${flaggedCount} flagged` } : onTrackBadge;

const columns: Column<ClassAttainment>[] = [
  { title: 'Section', getValue: (item) => item.sectionLabel },
  { title: 'Course', flex: 1.6, getValue: (item) => item.courseTitle },
  createStatusColumn(getClassBadge),
  { title: 'Outcomes assessed', format: 'number', getValue: (item) => item.outcomeCount },
  { title: 'Reach targets', format: 'percent', getValue: (item) => item.percentReached },
];

/** Each section and course, flagged ones first. */
export function ClassList() {
  const nav = useNav();
  const wide = useWide();
  const { currentYear } = useInstitution();
  const isOffice = useProfile().can(listInstitutionAttainment);
  const [year, setYear] = useState(currentYear);
  const [sectionId, setSectionId] = useState('');
  const read = usePaged(listClassAttainment, { year, sectionId }, { keepPrevious: true });
  const pooledRead = useRead(listInstitutionAttainment, isOffice && { year }, { keepPrevious: true });
  const showsUnassessed = sectionId !== '' || (!isOffice && year === currentYear);
  return (
    <List
      read={read}
      empty={{
        topic: topics.outcomes,
        message: 'No outcomes assessed yet',
        action: isOffice && { label: 'Add outcomes', onPress: () => nav.go('Curriculum') },
      }}
      header={
        <>
          {!sectionId && (
            <YearChips years={[currentYear, ...(read.first?.years ?? [])]} value={year} onChange={setYear} />
          )}
          {pooledRead.data && <PooledStats total={pooledRead.data.total} />}
          {year === currentYear && (
            <Grid columnCount={wide ? 2 : 1}>
              <SectionFilter value={sectionId} onChange={setSectionId} />
            </Grid>
          )}
          {!!read.data?.length && <FlagRuleNote />}
        </>
      }
      footer={
        showsUnassessed &&
        read.data && <UnassessedClasses sectionId={sectionId} assessedClasses={read.data} />
      }
      columns={columns}
      getRow={(item) => ({
        title: dotted(item.courseTitle, item.sectionLabel),
        subtitle: `${item.percentReached}% reach the targets`,
        badge: getClassBadge(item),
      })}
      onItemPress={(item) => nav.go('ClassOutcomes', { sectionId: item.sectionId, courseId: item.courseId })}
    />
  );
}
