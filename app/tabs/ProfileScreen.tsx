import { roleNames } from '@chalkline/domain/access';
import { counted, dotted } from '@chalkline/domain/words';
import { AccountCard } from '@/components/people/AccountCard';
import { ChangePasswordButton } from '@/components/profile/ChangePasswordButton';
import { NotificationSettings } from '@/components/profile/NotificationSettings';
import { Button, ButtonRow } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/Details';
import { Section } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { signOut, switchProfile } from '@/services/api/auth';
import { draftsOf } from '@/services/drafts';
import { confirm } from '@/services/feedback';
import { chooseChild } from '@/services/session';

async function confirmAndSignOut(userIds: string[]) {
  const draftCount = (await Promise.all(userIds.map(draftsOf))).flat().length;
  const message = draftCount
    ? `You have ${counted(draftCount, 'unsent draft')}. Nothing is sent until you sign in on this device again.`
    : 'What is saved on this device for reading offline will be removed.';
  if (await confirm({ title: 'Sign out?', message, action: 'Sign out', destructive: true })) await signOut();
}

function LinkedChildren() {
  const { students, student: selectedStudent } = useProfile();
  const canSwitch = students.length > 1;
  return (
    <Section title="Children">
      <RowGroup>
        {students.length === 0 && (
          <ListRow title="No children linked" subtitle="Ask the office to link your child." />
        )}
        {students.map(({ id, name, sectionLabel, admissionNo }) => (
          <ListRow
            key={id}
            title={name}
            avatarName={name}
            subtitle={dotted(sectionLabel, `No. ${admissionNo}`)}
            badge={
              canSwitch && id === selectedStudent?.id && { label: 'Showing', tone: 'primary', icon: 'eye' }
            }
            onPress={canSwitch ? () => chooseChild(id) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function OtherProfiles() {
  const { user, profiles } = useProfile();
  const otherProfiles = profiles.filter(({ userId }) => userId !== user.id);
  if (otherProfiles.length === 0) return null;
  return (
    <Section title="Your other roles">
      <RowGroup>
        {otherProfiles.map(({ userId, role, organizationName }) => (
          <ListRow
            key={userId}
            topic={topics.institutions}
            title={roleNames[role]}
            subtitle={organizationName}
            trailing={
              <Button
                compact
                variant="secondary"
                label="Switch"
                accessibilityLabel={`Switch to ${roleNames[role]}, ${organizationName}`}
                onPress={() => switchProfile(userId)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function ProfileScreen() {
  const nav = useNav();
  const { user, institution, student, profiles } = useProfile();
  return (
    <Screen narrow>
      <AccountCard user={user} subtitle={institution?.name}>
        {user.role === 'student' && (
          <>
            <DetailRow label="Section" value={student?.sectionLabel} />
            <DetailRow label="Admission number" value={student?.admissionNo} />
          </>
        )}
      </AccountCard>
      {user.role === 'parent' && <LinkedChildren />}
      <OtherProfiles />
      {institution && <NotificationSettings />}
      <Section title="Security">
        <RowGroup>
          <ListRow
            title="Your sign-ins"
            subtitle="See and sign out your devices"
            topic={topics.oversight}
            onPress={() => nav.go('Sessions')}
          />
        </RowGroup>
      </Section>
      <ButtonRow>
        {user.email ? <ChangePasswordButton /> : null}
        <Button
          variant="danger"
          icon="log-out-outline"
          label="Sign out"
          onPress={() => confirmAndSignOut(profiles.map(({ userId }) => userId))}
        />
      </ButtonRow>
    </Screen>
  );
}
