import { getInstitution, getLocaleOptions, updateInstitution } from '@chalkline/domain/institutions';
import { listUsers } from '@chalkline/domain/users';
import { capitalised, dotted } from '@chalkline/domain/words';
import { EndpointSheet, SheetButton } from '@/components/form/Form';
import { InstitutionFields } from '@/components/institutions/InstitutionFields';
import { deactivatedBadge, formatDuties } from '@/components/people/AccountCard';
import { AccountSheet } from '@/components/people/AccountSheet';
import { Banner } from '@/components/ui/Banner';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Table } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { usePhoneFormatter } from '@/hooks/usePhoneFormatter';
import { useProfile } from '@/hooks/useProfile';
import { useAll, useRead } from '@/hooks/useRead';

function Administrators({ institutionId }: { institutionId: string }) {
  const nav = useNav();
  const formatPhone = usePhoneFormatter();
  const { services } = useProfile();
  const read = useAll(listUsers, { institutionId });
  return (
    <Section
      title="Administrators"
      action={
        <SheetButton
          compact
          variant="text"
          icon="add"
          label="Add"
          accessibilityLabel="Add administrator"
          renderSheet={(close) => <AccountSheet institutionId={institutionId} onClose={close} />}
        />
      }
    >
      {!services.email && (
        <Banner
          tone="warning"
          message="This server sends no e-mail"
          detail="Ask whoever runs it for a password link for each administrator."
        />
      )}
      <Loaded read={read}>
        {(users) => (
          <Table
            items={users}
            getRow={(user) => ({
              title: user.name,
              avatarName: user.name,
              subtitle: dotted(formatDuties(user), user.email ?? formatPhone(user.phone)),
              badge: !user.active && deactivatedBadge,
            })}
            onItemPress={({ id }) => nav.go('Person', { id })}
          />
        )}
      </Loaded>
    </Section>
  );
}

export default function InstitutionScreen({ id }: { id: string }) {
  const read = useRead(getInstitution, { id });
  const countries = useRead(getLocaleOptions, {}).data?.countries;
  return (
    <Screen narrow>
      <Loaded read={read}>
        {(institution) => (
          <>
            <SummaryCard
              topic={topics.institutions}
              title={institution.name}
              subtitle={dotted(capitalised(institution.type), institution.address)}
            >
              <DetailRow label="Current year" value={institution.currentYear} />
              <DetailRow
                label="Country"
                value={
                  countries?.find(({ code }) => code === institution.country)?.name ?? institution.country
                }
              />
              <DetailRow label="Currency" value={institution.currency} />
              <DetailRow label="Time zone" value={institution.timezone} />
              <SheetButton
                variant="secondary"
                icon="create-outline"
                label="Edit"
                renderSheet={(close) => (
                  <EndpointSheet
                    title="Edit institution"
                    endpoint={updateInstitution}
                    initialValues={institution}
                    successMessage="Institution saved"
                    onClose={close}
                  >
                    <InstitutionFields />
                  </EndpointSheet>
                )}
              />
            </SummaryCard>
            <Administrators institutionId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
