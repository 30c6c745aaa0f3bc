import {DeactivatedScreen} from '@/features/auth/ui/DeactivatedScreen';
import {PhoneRequiredScreen} from '@/features/auth/ui/PhoneRequiredScreen';
import {UnreachableScreen} from '@/features/auth/ui/UnreachableScreen';
import {CompanySetupScreen} from '@/features/company/ui/CompanySetupScreen';
import {LocationConsentScreen} from '@/features/settings/ui/privacy/LocationConsentScreen';
import type {SignedInSession} from '@/shared/auth/session';
import {useServices} from '@/shared/services/ServicesContext';
import type {Member} from '@domain/model/member';
import {lazy, Suspense, useState} from 'react';
import {LaunchScreen} from './LaunchScreen';

// The web's sign-in loads without the drawer and its screens.
const MemberNavigator = lazy(async () => ({
  default: (await import('./MemberNavigator')).MemberNavigator,
}));

/** A driver needs a phone, and first answers the question about location. */
export function canOpenDrawer(
  {role, locationConsent}: Member,
  isPhone: boolean,
): boolean {
  return role !== 'driver' || (isPhone && locationConsent !== null);
}

/** Shows the drawer, or the screen for whatever the signed-in user has to resolve first. */
export function MembershipGate({
  session,
}: {
  session: SignedInSession;
}): React.JSX.Element {
  const isPhone = useServices().phone !== null;
  const [isNewCompany, setIsNewCompany] = useState(false);
  const {email} = session.user;

  if (session.status === 'unreachable') {
    return <UnreachableScreen email={email} />;
  }
  if (session.status === 'deactivated') {
    return <DeactivatedScreen email={email} />;
  }
  if (session.status === 'withoutCompany') {
    return (
      <CompanySetupScreen
        email={email}
        onSubmit={() => setIsNewCompany(true)}
      />
    );
  }
  if (canOpenDrawer(session.member, isPhone)) {
    return (
      <Suspense fallback={<LaunchScreen />}>
        <MemberNavigator membership={session} isNewCompany={isNewCompany} />
      </Suspense>
    );
  }
  const DriverScreen = isPhone ? LocationConsentScreen : PhoneRequiredScreen;
  return <DriverScreen email={email} companyName={session.company.name} />;
}
