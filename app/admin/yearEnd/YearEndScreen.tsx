import { formatDate } from '@chalkline/domain/dates';
import {
  beginYear,
  copyFeeHeads,
  copySections,
  copyTimetables,
  getYearEnd,
  type EndingSection,
  type YearEnd,
} from '@chalkline/domain/yearEnd/yearEnd';
import { ActionButton } from '@/components/form/ActionButton';
import { SheetButton } from '@/components/form/Form';
import { SectionSheet } from '@/components/sections/SectionSheet';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/Details';
import { Section } from '@/components/ui/Layout';
import type { ListRowProps } from '@/components/ui/ListRow';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Table } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { CopyButton } from '@/components/yearEnd/CopyButton';
import { decisionBadges, describeDecisionCounts } from '@/components/yearEnd/destinations';
import { YearEndPreview } from '@/components/yearEnd/YearEndPreview';
import { useNav } from '@/hooks/useNav';
import { useProfileRefresh } from '@/hooks/useProfileRefresh';
import { useRead } from '@/hooks/useRead';

const getSectionRow = ({ label, counts }: EndingSection): ListRowProps => ({
  title: label,
  subtitle: describeDecisionCounts(counts),
  badge:
    counts.undecided > 0
      ? decisionBadges.undecided
      : { label: 'Decided', tone: 'success', icon: 'checkmark-circle' },
});

function BeginYearButton({ yearEnd: { nextYear, counts, nextSections } }: { yearEnd: YearEnd }) {
  return (
    <ActionButton
      label={`Begin ${nextYear}`}
      disabled={counts.undecided > 0 || nextSections.length === 0}
      endpoint={beginYear}
      input={{ year: nextYear }}
      confirmation={{
        title: `Begin ${nextYear} today?`,
        message:
          `${describeDecisionCounts(counts)}\n\nEveryone moves at once, and this cannot be undone. Dues, loans and past records stay as they are.`.trim(),
        action: 'Begin the year',
      }}
      successMessage={`${nextYear} has begun`}
    />
  );
}

function YearEndSteps({ yearEnd }: { yearEnd: YearEnd }) {
  const nav = useNav();
  const { nextYear, sections, nextSections, nextFeeHeadCount, lastClosedYear } = yearEnd;
  const hasNextSections = nextSections.length > 0;
  useProfileRefresh({ currentYear: nextYear - 1 });
  return (
    <Screen narrow footer={<BeginYearButton yearEnd={yearEnd} />}>
      {lastClosedYear && (
        <Banner
          tone="success"
          message={`${lastClosedYear.year + 1} began on ${formatDate(lastClosedYear.closedOn)}`}
          detail={describeDecisionCounts(lastClosedYear.counts)}
        />
      )}
      <Text
        muted
      >{`Prepare ${nextYear} at your own pace. Nothing changes for families or teachers until you begin it.`}</Text>
      <Section title="1. Make the sections">
        <Card>
          <DetailRow label={`Sections in ${nextYear}`} value={nextSections.length} />
          <ButtonRow>
            <CopyButton endpoint={copySections} year={nextYear} label="Copy sections" recordName="section" />
            <SheetButton
              variant="secondary"
              icon="add"
              label="New section"
              renderSheet={(close) => <SectionSheet year={nextYear} onClose={close} />}
            />
          </ButtonRow>
        </Card>
      </Section>
      <Section title="2. Decide for each student">
        {hasNextSections && sections.length > 0 ? (
          <Table
            items={sections}
            getRow={getSectionRow}
            onItemPress={({ id }) => nav.go('Promotions', { sectionId: id })}
          />
        ) : (
          <Text muted>
            {hasNextSections ? 'No students are enrolled this year.' : 'Make the sections first.'}
          </Text>
        )}
      </Section>
      <Section title="3. Copy, if you wish">
        <Card>
          <DetailRow label={`Fee heads in ${nextYear}`} value={nextFeeHeadCount} />
          <DetailRow
            label={`Timetables in ${nextYear}`}
            value={nextSections.filter(({ hasTimetable }) => hasTimetable).length}
          />
          <ButtonRow>
            <CopyButton
              endpoint={copyFeeHeads}
              year={nextYear}
              label="Copy fee heads"
              recordName="fee head"
              disabled={!hasNextSections}
            />
            <CopyButton
              endpoint={copyTimetables}
              year={nextYear}
              label="Copy timetables"
              recordName="lesson"
              disabled={!hasNextSections}
            />
          </ButtonRow>
        </Card>
      </Section>
      <Section title="4. Check, then begin">
        <YearEndPreview yearEnd={yearEnd} />
      </Section>
    </Screen>
  );
}

export default function YearEndScreen() {
  const read = useRead(getYearEnd, {});
  return <LoadedScreen read={read}>{(yearEnd) => <YearEndSteps yearEnd={yearEnd} />}</LoadedScreen>;
}
