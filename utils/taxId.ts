/** Punctuates a whole CPF or CNPJ, and returns any other text unchanged. */
export function formatTaxId(text: string): string {
  const taxId = text.replace(/[\s./-]/g, '').toUpperCase();
  const formattedTaxId = taxId
    .replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4')
    .replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5');
  return formattedTaxId === taxId ? text : formattedTaxId;
}
