import type { UserRow } from '../../db/schema/users.ts';
import type { CustomerSummary } from './schemas.ts';

export type Person = Pick<UserRow, 'id' | 'displayName' | 'email'>;

/** "Marina da Silva" becomes "Marina S.". */
export function shortenName(displayName: string): string {
  const [firstName = '', ...otherNames] = displayName.split(' ');
  const [initial] = otherNames.at(-1) ?? '';
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}

/** "marina@example.com" becomes "ma•••@example.com". At most half of the local part shows. */
export function maskEmail(email: string): string {
  const separatorIndex = email.lastIndexOf('@');
  const visibleLength = Math.min(2, Math.floor(separatorIndex / 2));
  return `${email.slice(0, visibleLength)}•••${email.slice(separatorIndex)}`;
}

/** What a business may see of a customer. `isEmailVisible`: the business typed the address itself. */
export function describeCustomer(customer: Person, isEmailVisible: boolean): CustomerSummary {
  const email = customer.email && (isEmailVisible ? customer.email : maskEmail(customer.email));
  return {
    id: customer.id,
    displayName: customer.displayName ? shortenName(customer.displayName) : email,
    email,
  };
}
