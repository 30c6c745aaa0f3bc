import {MS_PER_MINUTE} from '@domain/time/units';
import {useState} from 'react';
import type {FakeLocation} from '../fakes/fakeLocation';

const MOVES: Record<string, (location: FakeLocation) => Promise<void>> = {
  'Drive 3.2 km': location => location.drive({distanceM: 3200}),
  'Drive 3.2 km back': location =>
    location.drive({distanceM: 3200, headingDegrees: 270}),
  'Drive 50 m': location => location.drive({distanceM: 50}),
  'Park 31 min': location => location.standStill(31 * MS_PER_MINUTE),
};

export function DriveControls({
  location,
}: {
  location: FakeLocation;
}): React.JSX.Element {
  const [isMoving, setIsMoving] = useState(false);

  async function runMove(title: string): Promise<void> {
    setIsMoving(true);
    await MOVES[title](location);
    setIsMoving(false);
  }

  return (
    <div>
      {Object.keys(MOVES).map(title => (
        <button key={title} disabled={isMoving} onClick={() => runMove(title)}>
          {title}
        </button>
      ))}
    </div>
  );
}
