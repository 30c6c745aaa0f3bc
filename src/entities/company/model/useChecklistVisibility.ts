import {useMembership} from '@/shared/auth/useSession';
import {useServices} from '@/shared/services/ServicesContext';
import {hasRole} from '@domain/model/member';
import {MS_PER_DAY} from '@domain/time/units';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

const NEW_COMPANY_PERIOD_MS = 30 * MS_PER_DAY;

interface ChecklistVisibility {
  isVisible: boolean;
  dismiss(): void;
}

/** The checklist is for the admin of a new company, until they dismiss it on this device. */
export function useChecklistVisibility(): ChecklistVisibility {
  const {member, company} = useMembership();
  const {storage} = useServices().platform;
  const storageKey = `setupChecklistDismissed/${company.id}`;
  const [isDismissed, setIsDismissed] = useState(true);

  // Several screens show the checklist, and it may have been dismissed on another.
  useFocusEffect(
    useCallback(() => {
      storage
        .getItem(storageKey)
        .then(value => setIsDismissed(value !== null), console.warn);
    }, [storage, storageKey]),
  );

  const isNewCompany = Date.now() - company.createdAt < NEW_COMPANY_PERIOD_MS;
  return {
    isVisible: hasRole(member, 'admin') && isNewCompany && !isDismissed,
    dismiss() {
      setIsDismissed(true);
      storage.setItem(storageKey, 'true').catch(console.warn);
    },
  };
}
