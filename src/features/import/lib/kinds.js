/** What can be imported. `entities` are those whose lists an import changes. */
export const IMPORT_KINDS = {
  customers: {
    noun: 'customer',
    icon: 'people',
    entities: ['customer', 'contact'],
    sources: 'a spreadsheet, or your Google or Outlook contacts',
    example: [
      'Name,Contact person,E-mail,Phone,Address,Stage',
      'Example Ltd,Alex Smith,office@example.com,020 7946 0000,1 High Street,Active',
    ],
  },
  materials: {
    noun: 'material',
    icon: 'cube',
    entities: ['material', 'stock_movement'],
    sources: 'a stock list, or an export from Odoo',
    example: ['Name,Quantity,Unit,Minimum,Unit cost,Barcode', 'Cement 25 kg,40,bags,10,6.45,CEM-25'],
  },
  assets: {
    noun: 'asset',
    icon: 'construct',
    entities: ['asset'],
    sources: 'a spreadsheet, or an export from Snipe-IT',
    example: ['Name,Asset tag,Kind,Status,Service due', 'Van 1,AB12 CDE,Vehicle,Available,2030-03-31'],
  },
};
