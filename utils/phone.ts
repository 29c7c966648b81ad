/** An area code and eight digits. */
const MIN_PHONE_DIGIT_COUNT = 10;

/** "+5531988880000" becomes "(31) 98888-0000". A number outside Brazil stays in E.164. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+55(\d{2})(\d{4,5})(\d{4})$/, '($1) $2-$3');
}

export function isPlausiblePhone(text: string): boolean {
  return !/[@a-z]/i.test(text) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}
