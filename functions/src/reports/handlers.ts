import type {reportCallables} from '@domain/api/reports';
import type {Handlers} from '../callable/handler';
import {exportFuelSettlement} from './exportFuelSettlement';
import {exportTripLog} from './exportTripLog';
import {getFuelSettlement} from './getFuelSettlement';
import {previewTripLog} from './previewTripLog';

export const reportHandlers: Handlers<typeof reportCallables> = {
  previewTripLog,
  exportTripLog,
  getFuelSettlement,
  exportFuelSettlement,
};
