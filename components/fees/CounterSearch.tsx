import debounce from 'lodash.debounce';
import { useEffect, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { listStudents, type Student } from '@chalkline/domain/students';
import { topics } from '@/constants/topics';
import { useRead } from '@/hooks/useRead';
import { request } from '@/services/api/client';
import { reasonOf, toastFailure } from '@/services/feedback';
import { getStudentRow, studentColumns } from '../students/studentLayout';
import { Input } from '../ui/Input';
import { EmptyState, Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';

const debounceMs = 200;
const resultLimit = 10;

/** The student whose admission number is `query`, or else the only match of a name or phone number. */
function findUnambiguousMatch(students: Student[], query: string): Student | undefined {
  const exactMatch = students.find(({ admissionNo }) => admissionNo.toLowerCase() === query.toLowerCase());
  // A short number that only begins another student's number is a typing mistake.
  const isShortNumber = /^\d{1,6}$/.test(query);
  return exactMatch ?? (students.length === 1 && !isShortNumber ? students[0] : undefined);
}

interface CounterSearchProps {
  ref: Ref<TextInput>;
  autoFocus: boolean;
  /** Shows a prompt while nothing is typed. */
  showPrompt: boolean;
  /** Receives undefined when a new search begins. */
  onSelect(studentId?: string): void;
}

export function CounterSearch({ ref, autoFocus, showPrompt, onSelect }: CounterSearchProps) {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [setQueryDebounced] = useState(() => debounce(setQuery, debounceMs));
  useEffect(() => () => setQueryDebounced.cancel(), [setQueryDebounced]);
  const read = useRead(listStudents, query !== '' && { q: query, limit: resultLimit }, {
    keepPrevious: true,
  });

  function handleChangeText(nextText: string) {
    setText(nextText);
    setQueryDebounced(nextText.trim());
    onSelect(undefined);
  }

  function selectStudent({ id }: Student) {
    setQueryDebounced.cancel();
    setText('');
    setQuery('');
    onSelect(id);
  }

  // Asks the server itself, because the results on screen may be those of an earlier keystroke.
  async function selectTypedStudent() {
    const typedQuery = text.trim();
    if (!typedQuery) return;
    const { items } = await request(listStudents, { q: typedQuery, limit: 2 });
    const student = findUnambiguousMatch(items, typedQuery);
    if (student) selectStudent(student);
  }

  return (
    <>
      <Input
        ref={ref}
        hideLabel
        label="Find a student"
        placeholder="Name, admission no. or phone"
        icon="search"
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        blurOnSubmit={false}
        maxLength={100}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() =>
          selectTypedStudent().catch((error: unknown) => toastFailure(reasonOf(error) ?? 'Could not search'))
        }
      />
      {query ? (
        <Loaded read={read}>
          {({ items, next }) =>
            items.length === 0 ? (
              <EmptyState topic={topics.students} message="No student matches" />
            ) : (
              <>
                <Table
                  items={items}
                  columns={studentColumns}
                  exportColumns={[]}
                  getRow={getStudentRow}
                  onItemPress={selectStudent}
                />
                {next ? <Text muted>More students match. Keep typing to narrow the list.</Text> : null}
              </>
            )
          }
        </Loaded>
      ) : (
        showPrompt && <EmptyState topic={topics.counter} message="Find a student to take a payment" />
      )}
    </>
  );
}
