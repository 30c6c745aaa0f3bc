import {useEffect} from 'react';

export function WebUnloadGuard(): null {
  useEffect(() => {
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, []);
  return null;
}
