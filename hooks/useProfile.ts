import { createContext, use, useEffect, useState } from 'react';
import { allows, isFamily, type Access } from '@chalkline/domain/access';
import { formatMoney } from '@chalkline/domain/money';
import type { User } from '@chalkline/domain/users';
import type { Profile } from '@/services/session';

export const ProfileContext = createContext<(Profile & { user: User }) | null>(null);

/** The signed-in User, for any screen behind Sign in. */
export function useProfile() {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile needs a signed-in User.');
  const { user, students, childId } = profile;
  return {
    ...profile,
    family: isFamily(user),
    /** A student's own record, or the child that a parent has chosen. */
    student: students.find((each) => each.id === childId) ?? students[0],
    /** Whether the User may call an endpoint or open a screen. */
    can: ({ access }: { access: Access }) => allows(access, user),
  };
}

/** For screens that the trust administrator never sees. */
export function useInstitution() {
  const { institution } = useProfile();
  if (!institution) throw new Error('useInstitution needs a member of an institution.');
  return institution;
}

/** Formats minor units in the institution's currency. */
export function useMoney() {
  const institution = useInstitution();
  return (minor: number) => formatMoney(minor, institution);
}

/** The institution's date (YYYY-MM-DD) and time (HH:MM), whatever the device's clock and zone. */
export function useClock() {
  const { clockShift } = useProfile();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 30_000);
    return () => clearInterval(timer);
  }, []);
  const local = new Date(now + clockShift).toISOString();
  return { today: local.slice(0, 10), time: local.slice(11, 16) };
}
