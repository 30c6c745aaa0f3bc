import {auth} from './auth';
import {common, commonErrors, commonValidation, navigation} from './common';
import {company, companyErrors, companyValidation} from './company';
import {dispatch, dispatchErrors} from './dispatch';
import {liveMap} from './liveMap';
import {map} from './map';
import {members, membersErrors} from './members';
import {orders, ordersErrors, ordersValidation} from './orders';
import {outbox} from './outbox';
import {privacy} from './privacy';
import {reports, reportsErrors} from './reports';
import {settings} from './settings';
import {today} from './today';
import {tracking} from './tracking';
import {tripLog, tripLogErrors, tripLogValidation} from './tripLog';
import {vehicles, vehiclesErrors} from './vehicles';

export const en = {
  common,
  navigation,
  auth,
  company,
  dispatch,
  liveMap,
  map,
  members,
  orders,
  outbox,
  privacy,
  reports,
  settings,
  today,
  tracking,
  tripLog,
  vehicles,
  /** By error code. */
  errors: {
    ...commonErrors,
    ...companyErrors,
    ...dispatchErrors,
    ...membersErrors,
    ...ordersErrors,
    ...reportsErrors,
    ...tripLogErrors,
    ...vehiclesErrors,
  },
  /** By the name of the failed yup test. */
  validation: {
    ...commonValidation,
    ...companyValidation,
    ...ordersValidation,
    ...tripLogValidation,
  },
};
