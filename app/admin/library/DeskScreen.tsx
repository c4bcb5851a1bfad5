import { useState } from 'react';
import { getDeskSummary } from '@chalkline/domain/library/desk';
import { getLoan, type Loan } from '@chalkline/domain/library/loans';
import { BorrowerAccount } from '@/components/library/BorrowerAccount';
import { FineButtons } from '@/components/library/FineButtons';
import { LoanSheet } from '@/components/library/LoanSheet';
import { EarlierScans, LatestScan } from '@/components/library/ScanLog';
import { Scanner } from '@/components/library/Scanner';
import { useDesk, type AmbiguousScan } from '@/components/library/useDesk';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Grid, Section, Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { StatGrid } from '@/components/ui/StatGrid';
import { topics } from '@/constants/topics';
import { NarrowLayout, useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useOnline } from '@/hooks/useOnline';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

function DeskTotals() {
  const read = useRead(getDeskSummary, {});
  const nav = useNav();
  const formatAmount = useMoney();
  const openView = (view: string) => () => nav.go('Circulation', { view });
  return (
    <Loaded read={read}>
      {({ overdueCount, openCount, holdCount, unpaidTotal }) => (
        <StatGrid
          stats={[
            {
              label: 'Overdue',
              value: overdueCount,
              topic: { icon: 'alert-circle', tone: 'danger' },
              onPress: openView('overdue'),
            },
            { label: 'Out on loan', value: openCount, topic: topics.library, onPress: openView('open') },
            {
              label: 'Holds',
              value: holdCount,
              topic: { icon: 'bookmark', tone: 'secondary' },
              onPress: openView('holds'),
            },
            {
              label: 'Unpaid fines',
              value: formatAmount(unpaidTotal),
              topic: topics.counter,
              onPress: openView('unpaid'),
            },
          ]}
        />
      )}
    </Loaded>
  );
}

function ScanQuestion({ scan, desk }: { scan: AmbiguousScan; desk: ReturnType<typeof useDesk> }) {
  const { code, copy, borrowers } = scan;
  return (
    <Section
      title={`Which is “${code}”?`}
      action={<Button compact variant="text" label="Cancel" onPress={desk.dismissQuestion} />}
    >
      <RowGroup>
        {copy && (
          <ListRow
            title={copy.title}
            subtitle={desk.borrower ? 'Issue this copy' : 'Return this copy'}
            topic={topics.library}
            onPress={() => desk.chooseCopy(copy)}
          />
        )}
        {borrowers.map((borrower) => (
          <ListRow
            key={borrower.id}
            title={borrower.name}
            subtitle={borrower.detail}
            avatarName={borrower.name}
            onPress={() => desk.chooseBorrower(borrower)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Offers to settle the fine of the loan that was just returned. */
function FinePrompt({ loanId }: { loanId: string }) {
  const loan = useRead(getLoan, { id: loanId }).data;
  if (loan?.fineStatus !== 'unpaid') return null;
  return (
    <ButtonRow>
      <FineButtons loan={loan} />
    </ButtonRow>
  );
}

export default function DeskScreen() {
  const desk = useDesk();
  const online = useOnline();
  const wide = useWide();
  const [selectedLoan, setSelectedLoan] = useState<Loan>();
  const { borrower, ambiguousScan, latestEntry } = desk;
  const earlierScans = <EarlierScans entries={desk.earlierEntries} onLoanPress={setSelectedLoan} />;

  return (
    <Screen>
      <NarrowLayout>
        <Grid columnCount={wide ? 2 : 1} gap={wide ? 24 : 12}>
          <Stack>
            {!online && (
              <Banner
                tone="danger"
                icon="cloud-offline"
                message="Issuing and returning books need a connection."
              />
            )}
            <RowGroup>
              {borrower ? (
                <ListRow
                  title={`Issuing to ${borrower.name}`}
                  subtitle={borrower.detail}
                  avatarName={borrower.name}
                  trailing={
                    <Button compact variant="secondary" label="Done" onPress={() => desk.chooseBorrower()} />
                  }
                />
              ) : (
                <ListRow
                  title="Scan a book to return it"
                  subtitle="To issue, first scan or type the borrower's admission number, staff number or name."
                  topic={topics.libraryDesk}
                />
              )}
            </RowGroup>
            <Scanner
              label="Barcode or borrower"
              hint={borrower && 'Scan each book, or the next borrower.'}
              busy={desk.busy}
              disabled={!online}
              onScan={desk.scanCode}
            />
            {latestEntry && <LatestScan entry={latestEntry} />}
            {latestEntry?.loan?.fineStatus === 'unpaid' && (
              <FinePrompt key={latestEntry.id} loanId={latestEntry.loan.id} />
            )}
            {ambiguousScan && <ScanQuestion scan={ambiguousScan} desk={desk} />}
            {wide && earlierScans}
          </Stack>
          <Stack>
            {borrower && <BorrowerAccount key={borrower.id} userId={borrower.id} />}
            {!borrower && online && <DeskTotals />}
            {!wide && earlierScans}
          </Stack>
        </Grid>
      </NarrowLayout>
      {selectedLoan && <LoanSheet loan={selectedLoan} onClose={() => setSelectedLoan(undefined)} />}
    </Screen>
  );
}
