import type {BusinessEntityType} from '@domain/model/company';
import type {Vehicle} from '@domain/model/vehicle';
import type {Row} from 'write-excel-file/node';
import type {ReportContext} from '../readReportContext';
import {
  createHeaderCell,
  createRow,
  createTextCell,
  createTitleCell,
  ROW_HEIGHT,
} from '../workbook/cells';
import {buildPartialNoticeRow} from './sharedRows';

/** The terms in which the two editions of the official form differ. */
export const TAX_FORM_TERMS: Record<
  BusinessEntityType,
  {revision: string; period: string; companyName: string}
> = {
  corporation: {
    revision: '<2016.4.1. 제정>',
    period: '사업연도',
    companyName: '법인명',
  },
  soleProprietor: {
    revision: '<2022.4.1. 개정>',
    period: '과세기간',
    companyName: '상호명',
  },
};

function buildSectionTitleRow(title: string): Row {
  return [
    {
      value: title,
      fontWeight: 'bold',
      alignVertical: 'center',
      height: ROW_HEIGHT,
    },
  ];
}

export function buildTaxFormHeading(
  context: ReportContext,
  periodText: string,
  vehicle: Vehicle,
): Row[] {
  const {company} = context;
  const terms = TAX_FORM_TERMS[company.businessEntityType];
  return [
    [
      {
        value: `【업무용승용차 운행기록부에 관한 별지 서식】 ${terms.revision}`,
        alignVertical: 'center',
        height: ROW_HEIGHT,
      },
    ],
    createRow(
      createHeaderCell(terms.period, {rowSpan: 2}),
      createTextCell(periodText.replace(' ～ ', '\n～\n'), {
        rowSpan: 2,
        columnSpan: 2,
      }),
      createTitleCell('업무용승용차 운행기록부', {
        rowSpan: 2,
        columnSpan: 4,
        borderStyle: 'thin',
      }),
      createHeaderCell(terms.companyName),
      createTextCell(company.name),
    ),
    [
      ...Array<null>(7).fill(null),
      createHeaderCell('사업자등록번호', {height: 32}),
      createTextCell(company.bizRegNo),
    ],
    buildPartialNoticeRow(context),
    buildSectionTitleRow('1. 기본정보'),
    createRow(
      createHeaderCell('①차 종', {columnSpan: 3}),
      createHeaderCell('②자동차등록번호', {columnSpan: 3}),
    ),
    createRow(
      createTextCell(vehicle.model, {columnSpan: 3, height: 30}),
      createTextCell(vehicle.plate, {columnSpan: 3}),
    ),
    [],
    buildSectionTitleRow('2. 업무용 사용비율 계산'),
  ];
}

export function buildTaxFormTableHeader(): Row[] {
  return [
    createRow(
      createHeaderCell('③사용일자\n(요일)', {rowSpan: 3}),
      createHeaderCell('④사용자', {columnSpan: 2}),
      createHeaderCell('운 행 내 역', {columnSpan: 6}),
    ),
    createRow(
      null,
      createHeaderCell('부서', {rowSpan: 2}),
      createHeaderCell('성명', {rowSpan: 2}),
      createHeaderCell('⑤주행 전\n계기판의\n거리(㎞)', {rowSpan: 2}),
      createHeaderCell('⑥주행 후\n계기판의\n거리(㎞)', {rowSpan: 2}),
      createHeaderCell('⑦주행거리\n(㎞)', {rowSpan: 2}),
      createHeaderCell('업무용 사용거리(㎞)', {columnSpan: 2}),
      createHeaderCell('⑩비 고', {rowSpan: 2}),
    ),
    [
      ...Array<null>(6).fill(null),
      createHeaderCell('⑧출·퇴근용\n(㎞)', {height: 34}),
      createHeaderCell('⑨일반 업무용\n(㎞)'),
      null,
    ],
  ];
}
