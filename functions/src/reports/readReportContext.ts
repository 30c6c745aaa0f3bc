import type {Company} from '@domain/model/company';
import {hasRole, type Member} from '@domain/model/member';
import type {Vehicle} from '@domain/model/vehicle';
import {sortBy} from 'es-toolkit';
import {getCollection, readDocuments} from '../database/database';
import {readCompany} from '../database/readCompany';

/** What a workbook shows besides its trips. */
export interface ReportContext {
  company: Company;
  /** By plate, including deleted ones. */
  vehicles: Vehicle[];
  departmentsByDriverId: Map<string, string | null>;
  /** The name of the driver whose trips are the only ones included, or `null` for a complete report. */
  partialDriverName: string | null;
}

export async function readReportContext(
  member: Member,
): Promise<ReportContext> {
  const {companyId} = member;
  const [company, vehicles, members] = await Promise.all([
    readCompany(companyId),
    readDocuments(
      getCollection('vehicles').where('companyId', '==', companyId),
    ),
    readDocuments(getCollection('members').where('companyId', '==', companyId)),
  ]);
  return {
    company,
    vehicles: sortBy(vehicles, ['plate']),
    departmentsByDriverId: new Map(
      members.map(({id, department}) => [id, department]),
    ),
    partialDriverName: hasRole(member, 'manager') ? null : member.name,
  };
}
