import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createBook } from '@chalkline/domain/library/books';
import { BookSheet } from '@/components/library/BookSheet';
import { BorrowerAccount } from '@/components/library/BorrowerAccount';
import { Catalogue } from '@/components/library/Catalogue';
import { useOwnAccount } from '@/components/library/useOwnAccount';
import { ChildSwitcher } from '@/components/students/ChildSwitcher';
import { useLinkedChild } from '@/components/students/useLinkedChild';
import { IconButton } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { contentStyles, Screen, useRefreshControl } from '@/components/ui/Screen';
import { gutter } from '@/constants/theme';
import { useNav } from '@/hooks/useNav';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';

/** `view=loans` opens the account, and `studentId` selects that child for a parent. */
export default function LibraryScreen({ view, studentId }: { view?: string; studentId?: string }) {
  const { user, can } = useProfile();
  const nav = useNav();
  const online = useOnline();
  const refreshControl = useRefreshControl();
  // Read in both views, so that any visit saves the account for offline use.
  const { userId, accountRead } = useOwnAccount();
  const [showAccount, setShowAccount] = useState(view === 'loans' || !online);
  const [creating, setCreating] = useState(false);
  useLinkedChild(studentId);

  const createAction = can(createBook) && { label: 'New book', onPress: () => setCreating(true) };
  const accountLabel = user.role === 'parent' ? 'Loans' : 'My loans';
  const loanCount = accountRead.data?.openLoans.length ?? 0;
  const viewOptions = [
    { value: false, label: 'Catalogue' },
    { value: true, label: loanCount > 0 ? `${accountLabel} (${loanCount})` : accountLabel },
  ];

  return (
    <Screen
      scrollable={false}
      createAction={createAction}
      headerActions={
        createAction && (
          <IconButton icon="print-outline" label="Print labels" onPress={() => nav.go('Labels')} />
        )
      }
    >
      <View style={styles.viewSwitch}>
        <Segments label="View" options={viewOptions} value={showAccount} onChange={setShowAccount} />
      </View>
      {showAccount ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={contentStyles.padded}
        >
          <ChildSwitcher />
          <BorrowerAccount key={userId} userId={userId} />
        </ScrollView>
      ) : (
        <Catalogue createAction={createAction} />
      )}
      {creating && (
        <BookSheet onSuccess={({ id }) => nav.go('Book', { id })} onClose={() => setCreating(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: gutter, paddingTop: gutter, paddingBottom: 4 },
});
