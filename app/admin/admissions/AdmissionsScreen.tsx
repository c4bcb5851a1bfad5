import { useState } from 'react';
import {
  applicationStatus,
  listApplications,
  type Application,
  type ApplicationStatus,
} from '@chalkline/domain/admissions';
import { formatDate } from '@chalkline/domain/dates';
import { dotted } from '@chalkline/domain/words';
import { applicationBadges } from '@/components/admissions/applicationBadges';
import { createPhoneColumn } from '@/components/people/PhoneNumber';
import { Chips, type Option } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { createStatusColumn } from '@/components/ui/statusColumn';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';

const columns: Column<Application>[] = [
  { title: 'Applicant', flex: 1.8, getValue: (application) => application.applicantName },
  { title: 'Class', getValue: (application) => application.className },
  { title: 'Guardian', flex: 1.8, getValue: (application) => application.guardianName },
  createPhoneColumn({ title: 'Phone', flex: 1.2, getValue: (application) => application.guardianPhone }),
  { title: 'Applied', format: 'date', getValue: (application) => application.appliedOn },
  createStatusColumn(({ status }) => applicationBadges[status]),
];

export default function AdmissionsScreen() {
  const nav = useNav();
  const [status, setStatus] = useState<ApplicationStatus>();
  const [query, setQuery] = useState('');
  const read = usePaged(listApplications, { status, q: query }, { keepPrevious: true });
  const createAction = { label: 'New application', onPress: () => nav.go('NewApplication') };
  const counts = read.first?.counts;
  const statusOptions: Option<ApplicationStatus | undefined>[] = [
    { value: undefined, label: 'All' },
    ...applicationStatus.options.map((value) => ({
      value,
      label: applicationBadges[value].label + (counts ? ` (${counts[value] ?? 0})` : ''),
    })),
  ];
  return (
    <Screen scrollable={false} createAction={createAction}>
      <List
        read={read}
        empty={{
          topic: topics.admissions,
          message: status || query ? 'No applications match' : 'No applications yet',
          action: createAction,
        }}
        header={
          <>
            <SearchBox label="Search by name or phone" onSearch={setQuery} />
            <Chips label="Stage" options={statusOptions} value={status} onChange={setStatus} />
          </>
        }
        columns={columns}
        getRow={(application) => ({
          title: application.applicantName,
          subtitle: dotted(application.className, formatDate(application.appliedOn)),
          badge: applicationBadges[application.status],
        })}
        onItemPress={({ id }) => nav.go('Application', { id })}
      />
    </Screen>
  );
}
