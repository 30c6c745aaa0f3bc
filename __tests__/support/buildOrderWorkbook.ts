import ExcelJS from 'exceljs';

/** Returns an .xlsx file with one sheet per key. Another library writes it than the one that the import reads with. */
export async function buildOrderWorkbook(rowsBySheetName, editWorkbook) {
  const workbook = new ExcelJS.Workbook();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    workbook.addWorksheet(sheetName).addRows(rows);
  }
  editWorkbook?.(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
