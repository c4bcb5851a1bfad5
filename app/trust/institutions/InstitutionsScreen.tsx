import { listInstitutions, type Institution } from '@chalkline/domain/institutions';
import { capitalised, dotted } from '@chalkline/domain/words';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';

const columns: Column<Institution>[] = [
  { title: 'Institution', flex: 3, getValue: (institution) => institution.name },
  { title: 'Type', getValue: (institution) => capitalised(institution.type) },
  { title: 'Address', flex: 4, getValue: (institution) => institution.address },
  { title: 'Currency', getValue: (institution) => institution.currency },
];

export default function InstitutionsScreen() {
  const nav = useNav();
  const read = usePaged(listInstitutions, {});
  const createAction = { label: 'New institution', onPress: () => nav.go('NewInstitution') };
  return (
    <Screen scrollable={false} createAction={createAction}>
      <List
        read={read}
        empty={{ topic: topics.institutions, message: 'No institutions yet', action: createAction }}
        columns={columns}
        getRow={({ name, type, address }) => ({
          title: name,
          subtitle: dotted(capitalised(type), address),
          topic: topics.institutions,
        })}
        onItemPress={({ id }) => nav.go('Institution', { id })}
      />
    </Screen>
  );
}
