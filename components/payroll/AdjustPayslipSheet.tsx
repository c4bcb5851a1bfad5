import { monthName } from '@chalkline/domain/dates';
import { filterLines } from '@chalkline/domain/payroll/calculation';
import { updatePayslip, type Payslip } from '@chalkline/domain/payroll/payslips';
import { counted } from '@chalkline/domain/words';
import { NumberField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { SalaryLinesField } from './SalaryLinesField';

export function AdjustPayslipSheet({ payslip, onClose }: { payslip: Payslip; onClose(): void }) {
  const { id, version, month, lines, leaveDaysUnpaid, approvedLeaveDays } = payslip;
  return (
    <EndpointSheet
      title={`Adjust ${monthName(month)}'s pay`}
      endpoint={updatePayslip}
      initialValues={{
        id,
        version,
        leaveDaysUnpaid,
        oneOffAllowances: filterLines(lines, 'allowance', 'oneOff'),
        oneOffDeductions: filterLines(lines, 'deduction', 'oneOff'),
      }}
      successMessage="Payslip saved"
      onClose={onClose}
    >
      <NumberField
        name="leaveDaysUnpaid"
        label="Unpaid days"
        selectTextOnFocus
        hint={`Whole or half days. Leave it empty to use the approved unpaid leave: ${counted(approvedLeaveDays, 'day')}.`}
      />
      <SalaryLinesField
        name="oneOffAllowances"
        label="One-off allowances"
        itemName="Allowance"
        hint="Such as arrears or a bonus."
      />
      <SalaryLinesField
        name="oneOffDeductions"
        label="One-off deductions"
        itemName="Deduction"
        hint="Such as an advance that is being repaid."
      />
    </EndpointSheet>
  );
}
