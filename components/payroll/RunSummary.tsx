import { useState } from 'react';
import { addMonths, monthName } from '@chalkline/domain/dates';
import { describeRunHistory } from '@chalkline/domain/payroll/formatting';
import type { DraftWarning, RunDetails } from '@chalkline/domain/payroll/runs';
import { counted } from '@chalkline/domain/words';
import { topics, type Topic } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useMoney } from '@/hooks/useProfile';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { PayTotals } from './PayTotals';
import { runBadges } from './runBadges';

const initialWarningCount = 3;
const warningPageSize = 20;
const warningTopic: Topic = { icon: 'alert-circle', tone: 'warning' };
const warningMessages: Record<DraftWarning['cause'], string> = {
  noStructure: 'No salary yet, so no payslip',
  noLeavingDate: 'Account deactivated. Enter a leaving date to pay their last month correctly',
  notCalculated: 'Account reactivated. Recalculate to add their payslip',
};

function DraftChecklist({ run: { warnings, pendingLeaveCount } }: { run: RunDetails }) {
  const nav = useNav();
  const [visibleCount, setVisibleCount] = useState(initialWarningCount);
  if (warnings.length === 0 && pendingLeaveCount === 0) return null;
  return (
    <RowGroup>
      {pendingLeaveCount > 0 && (
        <ListRow
          topic={topics.leave}
          title={`${counted(pendingLeaveCount, 'leave request')} to decide`}
          subtitle="May change this month's pay"
          onPress={() => nav.go('Leave', { status: 'pending' })}
        />
      )}
      {warnings.slice(0, visibleCount).map(({ userId, name, cause }) => (
        <ListRow
          key={userId}
          topic={warningTopic}
          title={name}
          subtitle={warningMessages[cause]}
          onPress={() => nav.go('Salary', { userId })}
        />
      ))}
      {warnings.length > visibleCount && (
        <Button
          compact
          variant="text"
          label={`Show more (${warnings.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + warningPageSize)}
        />
      )}
    </RowGroup>
  );
}

function NetChange({ run: { month, net, previousNet } }: { run: RunDetails }) {
  const formatAmount = useMoney();
  if (previousNet === null) return null;
  const difference = `${formatAmount(Math.abs(net - previousNet))} ${net > previousNet ? 'more' : 'less'} than`;
  return (
    <Text muted>
      Net pay is {net === previousNet ? 'the same as' : difference} in {monthName(addMonths(month, -1))}.
    </Text>
  );
}

export function RunSummary({ run }: { run: RunDetails }) {
  const institution = useInstitution();
  return (
    <>
      <PayTotals totals={run} locale={institution} />
      <Row gap={12}>
        <Badge {...runBadges[run.status]} />
        <Stack grow>
          {run.status === 'draft' ? <NetChange run={run} /> : <Text muted>{describeRunHistory(run)}</Text>}
        </Stack>
      </Row>
      <DraftChecklist run={run} />
    </>
  );
}
