import { listTeaching, type Teaching } from '@chalkline/domain/sections';
import { dotted } from '@chalkline/domain/words';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';
import { Section } from '../ui/Layout';
import { Table } from '../ui/Table';

type ClassKey = Pick<Teaching, 'sectionId' | 'courseId'>;

const toKey = ({ sectionId, courseId }: ClassKey) => sectionId + courseId;

/** The taught courses that have no figures yet: a section's or, with an empty `sectionId`, the user's own. */
export function UnassessedClasses({
  sectionId,
  assessedClasses,
}: {
  sectionId: string;
  assessedClasses: ClassKey[];
}) {
  const nav = useNav();
  const { data } = useRead(listTeaching, { sectionId });
  const assessedKeys = new Set(assessedClasses.map(toKey));
  const classes = [...new Map(data?.items.map((item) => [toKey(item), item])).values()].filter(
    (item) => !assessedKeys.has(toKey(item)),
  );
  if (classes.length === 0) return null;
  return (
    <Section title="Not assessed yet">
      <Table
        items={classes}
        getRow={({ courseTitle, sectionLabel }) => ({ title: dotted(courseTitle, sectionLabel) })}
        onItemPress={(item) =>
          nav.go('ClassOutcomes', { sectionId: item.sectionId, courseId: item.courseId })
        }
      />
    </Section>
  );
}
