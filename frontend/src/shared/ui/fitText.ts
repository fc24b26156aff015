/** The mean width of a letter of Inter Bold, in ems, rounded up. */
const LATIN_WIDTH = 0.63;
const CYRILLIC_WIDTH = 0.68;

/** About how wide the text is on one line. Browsers have no `adjustsFontSizeToFit`. */
export function textWidth(text: string, fontSize: number) {
  const letter = /[а-яё]/i.test(text) ? CYRILLIC_WIDTH : LATIN_WIDTH;
  return text.length * letter * fontSize;
}

/** The largest font size, up to `wanted`, at which the text takes one line. */
export function fittingFontSize(text: string, width: number, wanted: number) {
  return Math.min(wanted, width / textWidth(text, 1));
}
