const codes = (list: string) => list.trim().split(/\s+/);

/** ISO 4217 money in use, and BGN and HRK, in which recent trips were paid. */
export const currencyCodes: readonly string[] = codes(`
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL
  BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD
  EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HRK HTG HUF
  IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK
  LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN
  NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF
  SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP
  TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER
  ZAR ZMW ZWG
`);

const known = new Set(currencyCodes);

const withoutMinorUnit = new Set(
  codes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF')
);

/** Countries whose code does not begin that of their currency. */
const sharedCurrencies = Object.entries({
  EUR: `AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF
        MQ MT NL PM PT RE SI SK SM VA XK YT`,
  USD: 'AS BQ EC FM GU MH MP PR PW SV TC TL VG VI',
  GBP: 'GG IM JE',
  CHF: 'LI',
  DKK: 'FO GL',
  NOK: 'SJ',
  MAD: 'EH',
  ILS: 'PS',
  AUD: 'CC CX KI NF NR TV',
  NZD: 'CK NU PN TK',
  XAF: 'CF CG CM GA GQ TD',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XPF: 'NC PF WF',
});

export function isCurrency(code: string): boolean {
  return known.has(code);
}

/** Amounts hold hundredths, so the dinars' third decimal is not kept. */
export function currencyDecimals(currency: string): 0 | 2 {
  return withoutMinorUnit.has(currency) ? 0 : 2;
}

/** The money of an ISO 3166 country. */
export function currencyOfCountry(country: string): string | undefined {
  if (!/^[A-Z]{2}$/.test(country)) return undefined;
  return (
    sharedCurrencies.find(([, users]) => users.includes(country))?.[0] ??
    currencyCodes.find((code) => code.startsWith(country))
  );
}
