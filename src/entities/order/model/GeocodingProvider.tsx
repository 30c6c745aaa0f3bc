import {useMembership} from '@/shared/auth/useSession';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {hasRole} from '@domain/model/member';
import type {PropsWithChildren, ReactNode} from 'react';
import {useGeocodingQueue, type Geocoding} from './useGeocodingQueue';

const [GeocodingContext, useGeocoding] =
  createRequiredContext<Geocoding>('GeocodingContext');

export {useGeocoding};

function QueueProvider({children}: PropsWithChildren): React.JSX.Element {
  return (
    <GeocodingContext value={useGeocodingQueue()}>{children}</GeocodingContext>
  );
}

/** Geocodes imported orders while a manager has any screen open, which also resumes an interrupted import. */
export function GeocodingProvider({children}: PropsWithChildren): ReactNode {
  const isManager = hasRole(useMembership().member, 'manager');
  return isManager ? <QueueProvider>{children}</QueueProvider> : children;
}
