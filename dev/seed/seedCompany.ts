import type {Company} from '@domain/model/company';
import type {Member} from '@domain/model/member';
import type {Order} from '@domain/model/order';
import type {Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
import {addMonths, toKstMonth} from '@domain/time/kst';
import {buildCompany, buildMember, buildVehicle} from '../fixtures/builders';
import {saveDocuments} from '../fixtures/saveDocuments';
import {saveMemberWithLogin} from '../fixtures/saveMemberWithLogin';
import type {TestLogin} from '../fixtures/testLogins';
import {buildSeedOrders} from './buildSeedOrders';
import {buildSeedTrips} from './buildSeedTrips';

const DEPOT = {label: '물류센터', lat: 37.5045, lng: 127.049};

const VEHICLES: Partial<Vehicle>[] = [
  {
    plate: '12가3456',
    model: '스타리아',
    fuelType: 'diesel',
    initialOdometerKm: 10000,
  },
  {
    plate: '34나7812',
    model: '레이',
    fuelType: 'gasoline',
    initialOdometerKm: 42180,
  },
  {
    plate: '81라2045',
    model: '포터 II',
    fuelType: 'lpg',
    initialOdometerKm: 67325,
  },
  {
    plate: '57머9031',
    model: '니로 EV',
    fuelType: 'ev',
    initialOdometerKm: 18940,
  },
];

interface SeededCompany {
  company: Company;
  admin: Member;
  drivers: Member[];
  vehicles: Vehicle[];
  orders: Order[];
  trips: Trip[];
}

/** Stores a Seoul company with today's orders and two months of trips. `logins` has four drivers first and the admin last. */
export async function seedCompany(
  logins: readonly TestLogin[],
): Promise<SeededCompany> {
  const company = buildCompany({
    depot: DEPOT,
    fuelRates: [
      {
        effectiveMonth: addMonths(toKstMonth(Date.now()), -3),
        rateKrwPerKm: 250,
      },
    ],
  });
  const newVehicles = VEHICLES.map(fields =>
    buildVehicle({...fields, companyId: company.id}),
  );
  const members = logins.map((login, index) =>
    buildMember({
      ...login,
      companyId: company.id,
      language: 'ko',
      colorIndex: index,
      department: login.role === 'driver' ? '배송팀' : '운영팀',
      defaultVehicleId: newVehicles.at(index)?.id ?? null,
    }),
  );
  const drivers = members.filter(member => member.role === 'driver');

  const tripsByVehicle = newVehicles.map((vehicle, index) =>
    buildSeedTrips(drivers[index], vehicle, DEPOT.label),
  );
  const vehicles = newVehicles.map((vehicle, index) => ({
    ...vehicle,
    odometerKm: Math.max(
      ...tripsByVehicle[index].map(trip => trip.odometerEndKm),
    ),
  }));
  const trips = tripsByVehicle.flat();
  const orders = buildSeedOrders(company.id);

  await Promise.all([
    ...members.map(saveMemberWithLogin),
    saveDocuments('vehicles', vehicles),
    saveDocuments('trips', trips),
    saveDocuments('orders', orders),
  ]);
  await saveDocuments('companies', [company]);
  return {
    company,
    admin: members[members.length - 1],
    drivers,
    vehicles,
    orders,
    trips,
  };
}
