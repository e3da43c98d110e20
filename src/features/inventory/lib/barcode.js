/** iOS reads a 12-digit UPC-A code as an EAN-13 with a leading zero, and Android without it. */
export const normalizeBarcode = (code) => code.trim().replace(/^0(\d{12})$/, '$1');

export const hasBarcode = (material, code) =>
  Boolean(material.barcode) && normalizeBarcode(material.barcode) === normalizeBarcode(code);
