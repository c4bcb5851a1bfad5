import { listFeeHeads } from '@chalkline/domain/fees/heads';
import {
  createConcession,
  deleteConcession,
  listConcessions,
  type Concession,
} from '@chalkline/domain/fees/waivers';
import { useInstitution } from '@/hooks/useProfile';
import { useAll } from '@/hooks/useRead';
import { DeleteButton } from '../form/ActionButton';
import { NumberField, SelectField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { Section } from '../ui/Layout';
import { Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { feeTopics } from './labels';

export const describeConcession = ({ percent, feeHeadName }: Concession) =>
  `${percent}% off ${feeHeadName ?? 'every fee'}`;

function ConcessionSheet({ studentId, onClose }: { studentId: string; onClose(): void }) {
  const { data: heads = [], error } = useAll(listFeeHeads, { year: useInstitution().currentYear });
  const headOptions = [...new Set(heads.map(({ name }) => name))].map((name) => ({
    value: name,
    label: name,
  }));
  return (
    <EndpointSheet
      title="New concession"
      endpoint={createConcession}
      initialValues={{ studentId, percent: null, feeHeadName: '', reason: '' }}
      successMessage="Concession saved"
      onClose={onClose}
    >
      <NumberField
        name="percent"
        label="Percent off"
        hint="Applies to invoices generated from now on, in later years too."
      />
      <SelectField
        name="feeHeadName"
        label="Fee head"
        error={error?.message}
        options={[{ value: '', label: 'Every fee' }, ...headOptions]}
      />
      <TextField name="reason" label="Reason" placeholder="Sibling, scholarship, staff child…" />
    </EndpointSheet>
  );
}

export function StudentConcessions({ studentId }: { studentId: string }) {
  const read = useAll(listConcessions, { studentId });
  return (
    <Section
      title="Concessions"
      action={
        <SheetButton
          compact
          variant="text"
          icon="add"
          label="New concession"
          renderSheet={(close) => <ConcessionSheet studentId={studentId} onClose={close} />}
        />
      }
    >
      <Loaded read={read}>
        {(concessions) =>
          concessions.length === 0 ? (
            <Text muted>No standing concessions</Text>
          ) : (
            <Table
              items={concessions}
              getRow={(concession) => ({
                title: describeConcession(concession),
                subtitle: concession.reason,
                topic: feeTopics.waivers,
              })}
              renderActions={(concession) => (
                <DeleteButton
                  iconOnly
                  recordName={describeConcession(concession)}
                  endpoint={deleteConcession}
                  input={{ id: concession.id }}
                />
              )}
            />
          )
        }
      </Loaded>
    </Section>
  );
}
