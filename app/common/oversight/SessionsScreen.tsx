import { formatDate, formatLocalTime } from '@chalkline/domain/dates';
import {
  endOtherSessions,
  endOwnSession,
  listOwnSessions,
  type OwnSession,
} from '@chalkline/domain/oversight/sessions';
import { ActionButton } from '@/components/form/ActionButton';
import { PhoneRow } from '@/components/people/PhoneNumber';
import { ButtonRow } from '@/components/ui/Button';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { CardList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { usePaged } from '@/hooks/useRead';

const createConfirmation = (title: string) => ({
  title,
  message: 'Signing in there again will need your password or a new code.',
  action: 'Sign out',
  destructive: true,
});

function SessionCard({ session }: { session: OwnSession }) {
  const { id, deviceName, isMobile, isCurrent, contact, localStartedAt, localLastUsedAt } = session;
  return (
    <SummaryCard
      title={deviceName}
      topic={{ icon: isMobile ? 'phone-portrait' : 'desktop', tone: 'primary' }}
      badge={isCurrent && { label: 'This device', tone: 'success', icon: 'checkmark-circle' }}
    >
      <DetailRow label="Signed in" value={formatDate(localStartedAt)} />
      {contact.includes('@') ? (
        <DetailRow label="With e-mail" value={contact} />
      ) : (
        <PhoneRow label="With phone" value={contact} />
      )}
      {!isCurrent && (
        <>
          <DetailRow label="Last used" value={formatLocalTime(localLastUsedAt)} />
          <ButtonRow>
            <ActionButton
              variant="secondary"
              label="Sign out"
              accessibilityLabel={`Sign out ${deviceName}`}
              endpoint={endOwnSession}
              input={{ id }}
              confirmation={createConfirmation(`Sign out ${deviceName}?`)}
              successMessage="Device signed out"
            />
          </ButtonRow>
        </>
      )}
    </SummaryCard>
  );
}

export default function SessionsScreen() {
  const read = usePaged(listOwnSessions, {});
  return (
    <Screen
      narrow
      scrollable={false}
      footer={
        read.data?.some(({ isCurrent }) => !isCurrent) && (
          <ActionButton
            variant="danger"
            icon="log-out-outline"
            label="Sign out all other devices"
            endpoint={endOtherSessions}
            input={{}}
            confirmation={createConfirmation('Sign out all other devices?')}
            successMessage="Other devices signed out"
          />
        )
      }
    >
      <CardList
        read={read}
        empty={{ topic: topics.oversight, message: 'No devices are signed in' }}
        header={<Text muted>Sign out any device that you have lost or do not recognise.</Text>}
        renderCard={(session) => <SessionCard session={session} />}
      />
    </Screen>
  );
}
