import ExcelJS from 'exceljs';
import {range} from 'es-toolkit';

// The functions write with write-excel-file; reading with ExcelJS checks the file independently.

const FIRST_TRIP_ROW_INDEX = 12;

function getCellValue(cell) {
  if (cell.isMerged && cell.master !== cell) {
    return null;
  }
  return cell.formula ? cell.result : cell.value;
}

/** Returns each sheet's `name`, its `rows` of stored values, and the ExcelJS `worksheet`. */
export async function readWorkbook({base64}) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(
    Buffer.from(base64, 'base64'),
  );
  return workbook.worksheets.map(worksheet => ({
    name: worksheet.name,
    worksheet,
    rows: range(1, worksheet.rowCount + 1).map(rowNumber =>
      range(1, worksheet.columnCount + 1).map(columnNumber =>
        getCellValue(worksheet.getCell(rowNumber, columnNumber)),
      ),
    ),
  }));
}

function parseTripRow([
  date,
  department,
  driverName,
  odometerStartKm,
  odometerEndKm,
  distanceKm,
  commuteKm,
  businessKm,
  remarks,
]) {
  return {
    date: date.toISOString().slice(0, 10),
    department,
    driverName,
    odometerStartKm,
    odometerEndKm,
    distanceKm,
    commuteKm,
    businessKm,
    remarks,
  };
}

/** Returns the first sheet of an exported trip log, with its `trips` and the official `footer`. */
export async function readTaxForm(file) {
  const [sheet] = await readWorkbook(file);
  const footerRow = sheet.rows.at(-1);
  return {
    ...sheet,
    trips: sheet.rows
      .slice(FIRST_TRIP_ROW_INDEX)
      .filter(([date]) => date?.toISOString)
      .map(parseTripRow),
    footer: {
      totalKm: footerRow[3],
      businessUseKm: footerRow[6],
      businessUseShare: footerRow[8],
    },
  };
}
