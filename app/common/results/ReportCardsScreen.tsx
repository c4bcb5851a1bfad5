import { useState } from 'react';
import { updateGradeScale } from '@chalkline/domain/results/grades';
import { listReportCards, type ReportCard } from '@chalkline/domain/results/results';
import { dotted } from '@chalkline/domain/words';
import { formatTotalPercent } from '@/components/results/formatting';
import { GradeScaleButton } from '@/components/results/GradeScaleButton';
import { printReportCards } from '@/components/results/printReportCards';
import { ReportCardView } from '@/components/results/StudentResults';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useAddSectionsAction } from '@/hooks/useAddSectionsAction';
import { useReportSections } from '@/hooks/useChoices';
import { useInstitution, useProfile } from '@/hooks/useProfile';
import { useAll } from '@/hooks/useRead';

const columns: Column<ReportCard>[] = [
  { title: 'Student', flex: 2, getValue: (card) => card.studentName },
  { title: 'Admission no', getValue: (card) => card.admissionNo },
  { title: 'Grade', getValue: (card) => card.total.grade },
  { title: 'Marks', format: 'number', getValue: ({ total }) => (total.maxMarks > 0 ? total.score : null) },
  {
    title: 'Out of',
    format: 'number',
    getValue: ({ total }) => (total.maxMarks > 0 ? total.maxMarks : null),
  },
  { title: 'Percentage', format: 'percent', getValue: (card) => card.total.percent },
];

export default function ReportCardsScreen() {
  const institution = useInstitution();
  const { can } = useProfile();
  const wide = useWide();
  const addSectionsAction = useAddSectionsAction();
  const [chosenSectionId, setChosenSectionId] = useState<string>();
  const [openCard, setOpenCard] = useState<ReportCard>();
  const { sectionsRead, section, sectionOptions } = useReportSections(chosenSectionId);
  const cardsRead = useAll(listReportCards, section ? { id: section.id } : false);
  const cards = cardsRead.data ?? [];

  return (
    <Screen
      scrollable={false}
      footer={
        <>
          {can(updateGradeScale) && <GradeScaleButton />}
          <Button
            icon="print-outline"
            label="Print all"
            disabled={!cards.some(({ courses }) => courses.length > 0)}
            onPress={() => printReportCards(institution, `Report cards – ${section?.label}`, cards)}
          />
        </>
      }
    >
      <List
        read={section ? cardsRead : { ...sectionsRead, data: sectionsRead.data && cards }}
        empty={{
          topic: topics.results,
          message: section ? 'No students in this section' : 'No sections yet',
          action: !section && addSectionsAction,
        }}
        header={
          section && (
            <Grid columnCount={wide ? 2 : 1}>
              <Select
                hideLabel
                label="Section"
                options={sectionOptions}
                value={section.id}
                onChange={setChosenSectionId}
              />
            </Grid>
          )
        }
        columns={columns}
        getRow={({ studentName, admissionNo, courses, total }) => ({
          title: studentName,
          avatarName: studentName,
          subtitle: dotted(
            `No. ${admissionNo}`,
            total.grade && `Grade ${total.grade}`,
            courses.length === 0 && 'No results yet',
          ),
          value: formatTotalPercent(total),
        })}
        onItemPress={(card) => setOpenCard(card)}
      />
      {openCard && (
        <Sheet title={openCard.studentName} onClose={() => setOpenCard(undefined)}>
          <ReportCardView card={openCard} />
        </Sheet>
      )}
    </Screen>
  );
}
