import type {Position} from '@domain/geo/position';
import {useState} from 'react';
import {
  formatCoordinates,
  parseCoordinates,
  type ParsedCoordinates,
} from './parseCoordinates';

interface PositionPickerState {
  text: string;
  coordinates: ParsedCoordinates;
  /** Half-typed text is not an error, so errors wait for a submit. */
  isSubmitted: boolean;
  /** The last position that was typed. `revision` changes even if the same one is typed again. */
  typedTarget: {position: Position | null; revision: number};
  changeText(text: string): void;
  changeCenter(center: Position): void;
  markSubmitted(): void;
}

/** The text is the picker's value: moving the map rewrites it, and valid text moves the map. */
export function usePositionPicker(
  initialPosition: Position | null,
): PositionPickerState {
  const [text, setText] = useState(
    initialPosition ? formatCoordinates(initialPosition) : '',
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [typedTarget, setTypedTarget] = useState({
    position: initialPosition,
    revision: 0,
  });

  function changeText(newText: string): void {
    setText(newText);
    setIsSubmitted(false);
    const coordinates = parseCoordinates(newText);
    if (coordinates.status === 'valid') {
      setTypedTarget(({revision}) => ({
        position: coordinates.position,
        revision: revision + 1,
      }));
    }
  }

  return {
    text,
    coordinates: parseCoordinates(text),
    isSubmitted,
    typedTarget,
    changeText,
    changeCenter: center => setText(formatCoordinates(center)),
    markSubmitted: () => setIsSubmitted(true),
  };
}
