import type {PermissionStates} from '@/shared/platform/phoneAdapters';
import {useStore} from 'zustand';
import type {SimulatedPhone} from './simulatedPhone';

const SWITCHES = [
  {key: 'isLocationEnabled', label: 'Location on'},
  {key: 'isLocationPrecise', label: 'Precise'},
  {key: 'areNotificationsEnabled', label: 'Notifications'},
  {key: 'isBatteryOptimized', label: 'Battery saver'},
] as const;

const LOCATION_LEVELS = [
  {location: 'always', label: 'Always'},
  {location: 'whileInUse', label: 'While in use'},
  {location: 'denied', label: 'Never'},
] as const;

export function PhoneSettings({
  phone,
  airplaneMode,
}: Omit<SimulatedPhone, 'platform'>): React.JSX.Element {
  const states = useStore(phone.permissions.store);
  const isAirplaneMode = useStore(airplaneMode.store);

  /** On a phone, the user leaves the app to change a setting. */
  function changeSettings(changes: Partial<PermissionStates>): void {
    phone.appState.setIsActive(false);
    phone.permissions.store.setState(changes);
    phone.appState.setIsActive(true);
  }

  return (
    <>
      <div>
        <label>
          <input
            type="checkbox"
            checked={isAirplaneMode}
            onChange={() => airplaneMode.store.setState(!isAirplaneMode)}
          />
          Airplane mode
        </label>
        {SWITCHES.map(({key, label}) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={states[key]}
              onChange={() => changeSettings({[key]: !states[key]})}
            />
            {label}
          </label>
        ))}
      </div>
      <div>
        Location access:
        {LOCATION_LEVELS.map(({location, label}) => (
          <label key={location}>
            <input
              type="radio"
              checked={states.location === location}
              onChange={() => changeSettings({location})}
            />
            {label}
          </label>
        ))}
      </div>
    </>
  );
}
