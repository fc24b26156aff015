import { isCurrency } from '../../money/index.ts';

/** What each sign can stand for. With more than one, the user is asked. */
const signs = new Map(
  Object.entries({
    '€ euro euros евро': 'EUR',
    '£ pound pounds pfund': 'GBP',
    '₽ р руб рубль рубля рублей rubel': 'RUB',
    'fr sfr franken francs': 'CHF',
    'kr kronen kroner kronor крон': 'NOK SEK DKK ISK',
    nkr: 'NOK',
    skr: 'SEK',
    dkr: 'DKK',
    '$ dollar dollars долл': 'USD CAD AUD NZD MXN',
    us$: 'USD',
    'c$ ca$ $ca': 'CAD',
    'a$ au$': 'AUD',
    nz$: 'NZD',
    r$: 'BRL',
    '¥': 'JPY CNY',
    'zł zl zloty': 'PLN',
    'kč kc': 'CZK',
    'ft forint': 'HUF',
    'kn kuna': 'HRK',
    lei: 'RON MDL',
    лв: 'BGN',
    '₺ tl': 'TRY',
    '₴ грн': 'UAH',
    '₸ тенге': 'KZT',
    '₾ лари': 'GEL',
    dh: 'MAD',
  }).flatMap(([written, codes]) =>
    written.split(' ').map((sign) => [sign, codes.split(' ')] as const)
  )
);

export interface CurrencySign {
  text: string;
  codes: string[];
}

export function readCurrency(cell: string): CurrencySign | undefined {
  const text = cell.replace(/\.$/, '').toLowerCase();
  const code = text.toUpperCase();
  const codes = isCurrency(code) ? [code] : signs.get(text);
  return codes && { text, codes };
}

const TOKEN = /[a-zа-яёäöüéèłč$]+\.?|[€£₽¥₺₴₸₾]/gi;

/** Parts a text such as `Preis in €` or `12 CHF` into its currency and the rest. */
export function currencyNamedIn(text: string): {
  sign?: CurrencySign;
  rest: string;
} {
  let sign: CurrencySign | undefined;
  const rest = text.replace(TOKEN, (token) => {
    const found = readCurrency(token);
    // `all`, `top` and `Ort` are words; a code beside words is in capitals.
    const isWord = /^(all|top|try|cup|mad|gel|pen|bob|sos|mop)$/i.test(token);
    if (!found || (isWord && token !== token.toUpperCase())) return token;
    if (!sign || found.codes.length < sign.codes.length) sign = found;
    return ' ';
  });
  return { sign, rest: sign ? rest.replace(/\s(in|en|в)\s+\)?$/i, '') : text };
}
