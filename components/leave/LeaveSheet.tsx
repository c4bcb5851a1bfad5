import { countDays } from '@chalkline/domain/payroll/calculation';
import {
  createLeaveRequest,
  updateLeaveRequest,
  type LeaveDetails,
  type LeaveRequest,
} from '@chalkline/domain/payroll/leave';
import { counted } from '@chalkline/domain/words';
import { useClock, useProfile } from '@/hooks/useProfile';
import { DateField, SegmentsField, TextField } from '../form/fields';
import { FormSheet } from '../form/Form';
import { TeacherField } from '../form/recordFields';
import { useForm } from '../form/useForm';

const durationOptions = [
  { value: 'halfDay', label: 'Half day' },
  { value: 'oneDay', label: 'One day' },
  { value: 'severalDays', label: 'Several days' },
] as const;

function getDuration(leave?: LeaveRequest): (typeof durationOptions)[number]['value'] {
  if (leave?.halfDay) return 'halfDay';
  return leave?.startDate === leave?.endDate ? 'oneDay' : 'severalDays';
}

interface LeaveSheetProps {
  title: string;
  /** Omit to create a request. */
  leave?: LeaveRequest;
  /** Adds a picker for the member of staff. */
  forColleague?: boolean;
  onSaved?(leave: LeaveDetails): void;
  onClose(): void;
}

export function LeaveSheet({ title, leave, forColleague, onSaved, onClose }: LeaveSheetProps) {
  const { today } = useClock();
  const { user } = useProfile();
  const isOwnNewRequest = !leave && !forColleague;
  const form = useForm({
    endpoint: leave ? updateLeaveRequest : createLeaveRequest,
    initialValues: {
      userId: forColleague ? '' : user.id,
      startDate: today,
      endDate: '',
      reason: '',
      ...leave,
      duration: getDuration(leave),
    },
    toInput: ({ duration, ...values }) => ({
      ...values,
      endDate: duration === 'severalDays' ? values.endDate : values.startDate,
      halfDay: duration === 'halfDay',
    }),
    successMessage: isOwnNewRequest ? 'Leave request sent' : 'Leave request saved',
    onSuccess(savedLeave) {
      onClose();
      onSaved?.(savedLeave);
    },
  });
  const isRange = form.values.duration === 'severalDays';
  const dayCount = countDays(form.values);
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={isOwnNewRequest ? 'Send request' : 'Save'}
      onClose={onClose}
    >
      {forColleague && <TeacherField name="userId" label="Member of staff" />}
      <SegmentsField name="duration" label="How long" options={durationOptions} />
      <DateField name="startDate" label={isRange ? 'First day' : 'Date'} />
      {isRange && (
        <DateField
          name="endDate"
          label="Last day"
          hint={dayCount > 0 ? `${counted(dayCount, 'day')}, counting any Sundays and holidays.` : undefined}
        />
      )}
      <TextField name="reason" label="Reason" multiline />
    </FormSheet>
  );
}
