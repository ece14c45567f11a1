/** A run of digits, with the signs that people put between the groups of a phone number. */
const DIGITS = /(?:\+|\(\+?)?\d(?:(?:[ \u00a0./-]| ?\(|\)[ -]?)?\d)*/g;

const NORTH_AMERICAN = /^(?:\+?1[ .-]?)?(?:\(\d{3}\) ?|\d{3}[.-])\d{3}[.-]\d{4}(?= |$)/;
const INTERNATIONAL = /^\(?\+[1-9]/;
/** An area code with its leading zero, or France's five pairs. */
const NATIONAL = /^\(?0[1-9]\d[^.]{6,}$|^0\d([ .]\d\d){4}$/;
const DATE = /^(\d{4}[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?[./-](\d\d){1,2})(?= |$)/;
const WORD_FOR_PHONE = /\b(call|ring|dial|tel|phone|mobile|cell)\W{0,3}$/i;
const PART_OF_A_CODE = /[\p{L}#]/u;

/** The numbers in a text that are clearly phone numbers, and not dates, sums or order numbers. */
export function findPhoneNumbers(text: string): { written: string; dialled: string }[] {
  return [...text.matchAll(DIGITS)].flatMap(({ 0: run, index }) => {
    const written = NORTH_AMERICAN.exec(run)?.[0] ?? run;
    // In "+44 (0)20", the zero is dialled only from within the country.
    const dialled = written.replace(/\(0\)|[^+\d]/g, '');
    const digits = dialled.replace('+', '').length;
    const neighbours = text.charAt(index - 1) + text.charAt(index + written.length);
    if (digits < 7 || digits > 15 || PART_OF_A_CODE.test(neighbours) || DATE.test(written)) {
      return [];
    }
    const isPhone =
      NORTH_AMERICAN.test(written) ||
      INTERNATIONAL.test(written) ||
      (digits >= 9 && digits <= 12 && NATIONAL.test(written)) ||
      WORD_FOR_PHONE.test(text.slice(Math.max(0, index - 10), index));
    return isPhone ? [{ written, dialled }] : [];
  });
}
