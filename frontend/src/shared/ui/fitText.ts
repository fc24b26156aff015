/** The mean width of a letter of Inter Bold, in ems, rounded up. */
const LATIN_WIDTH = 0.62;
const CYRILLIC_WIDTH = 0.68;

/** The largest font size, up to `wanted`, at which the text takes one line. Browsers have no `adjustsFontSizeToFit`. */
export function fittingFontSize(text: string, width: number, wanted: number) {
  const letter = /[а-яё]/i.test(text) ? CYRILLIC_WIDTH : LATIN_WIDTH;
  return Math.min(wanted, width / (text.length * letter));
}
