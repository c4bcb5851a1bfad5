import { approveLeaveRequest, rejectLeaveRequest, type LeaveRequest } from '@chalkline/domain/payroll/leave';
import { useNav } from '@/hooks/useNav';
import { ActionButton } from '../form/ActionButton';
import { ReasonButton } from '../form/ReasonButton';

/** Decides a request or changes its decision, then returns to the list, where the next request waits. */
export function DecisionButtons({ leave: { id, version, status, paid } }: { leave: LeaveRequest }) {
  const nav = useNav();
  const returnToList = () => nav.back();
  const approvalVerb = status === 'approved' ? 'Change to' : 'Approve';
  return (
    <>
      {status === 'pending' && (
        <ReasonButton
          label="Reject"
          title="Reject leave"
          submitLabel="Reject leave"
          endpoint={rejectLeaveRequest}
          input={{ id, version }}
          fieldName="note"
          hint="Say why. They will see this."
          multiline
          successMessage="Leave rejected"
          onSuccess={returnToList}
        />
      )}
      {paid !== false && (
        <ActionButton
          variant="secondary"
          label={`${approvalVerb} unpaid`}
          endpoint={approveLeaveRequest}
          input={{ id, version, paid: false }}
          successMessage="Approved as unpaid leave"
          onSuccess={returnToList}
        />
      )}
      {paid !== true && (
        <ActionButton
          variant={status === 'pending' ? 'primary' : 'secondary'}
          label={`${approvalVerb} paid`}
          endpoint={approveLeaveRequest}
          input={{ id, version, paid: true }}
          successMessage="Approved as paid leave"
          onSuccess={returnToList}
        />
      )}
    </>
  );
}
