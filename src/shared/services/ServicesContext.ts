import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Services} from './createServices';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
