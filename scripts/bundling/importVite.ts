import type * as Vite from 'vite';

/**
 * tsx rewrites a statically imported module. Vite copies some of its own functions into a bundle as
 * text, and the rewritten text would call a helper that the browser lacks.
 */
export function importVite(): Promise<typeof Vite> {
  return import('vite');
}
