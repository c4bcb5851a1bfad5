import { findGuardian } from '@chalkline/domain/students';
import { useRead } from '@/hooks/useRead';
import { Banner } from '../ui/Banner';

const minPhoneDigitCount = 7;

/** Looks up the parent who already has `phone`. Block the form while `pending`, so the match is seen first. */
export function useExistingParent(phone: string) {
  const isComplete = phone.replace(/\D/g, '').length >= minPhoneDigitCount;
  const { data, error } = useRead(findGuardian, isComplete && { phone }, { snapshot: true });
  return { parent: data?.items[0], pending: isComplete && !data && !error };
}

export function ExistingParentNotice({ parent }: Pick<ReturnType<typeof useExistingParent>, 'parent'>) {
  if (!parent) return null;
  const children = parent.children.length > 0 ? `Parent of ${parent.children.join(', ')}. ` : '';
  return (
    <Banner
      tone="warning"
      message={`This phone number belongs to ${parent.name}`}
      detail={`${children}They will see this student's records. If it is another family, correct the number first.`}
    />
  );
}
