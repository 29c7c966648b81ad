import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { rejectValue } from '../../utils/schemas.ts';

/** An area code and 8 digits that start like a mobile number: the form that Brazil retired in 2016. */
const MOBILE_WITHOUT_NINTH_DIGIT = /^\+55\d{2}[6-9]\d{7}$/;

/** Accepts a phone as people type it, Brazilian by default, and outputs E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phone = parsePhoneNumberFromString(text, 'BR');
    if (phone && MOBILE_WITHOUT_NINTH_DIGIT.test(phone.number)) {
      return rejectValue(
        context,
        'phone_missing_ninth_digit',
        'a mobile number needs the ninth digit after the area code',
      );
    }
    if (!phone?.isValid())
      return rejectValue(context, 'invalid_phone', 'must be a phone number with its area code');
    return String(phone.number);
  });
