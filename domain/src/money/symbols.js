const DOLLAR_SIGN_CODES = /D$|ARS|BRL|CLP|COP|CUP|CVE|DOP|MOP|MXN|NIO|TOP|UYU|WST/;

/** Symbols and names in upper case, each with the currency codes that it can stand for. */
const CODE_PATTERNS_BY_SYMBOL = [
  [/^(€|EUROS?)$/, /EUR/],
  [/^(£|POUNDS?)$/, /GBP|EGP|FKP|GIP|LBP|SHP|SSP|SYP/],
  [/^(\$|DOLLARS?)$/, DOLLAR_SIGN_CODES],
  [/^PESOS?$/, /ARS|CLP|COP|CUP|DOP|MXN|PHP|UYU/],
  [/^(¥|円|YEN)$/, /JPY/],
  [/^(¥|元|YUAN|RMB)$/, /CNY/],
  [/^(₩|원|WON)$/, /KRW/],
  [/^(฿|BAHT)$/, /THB/],
  [/^(₫|Đ)$/, /VND/],
  [/^(₺|TL)$/, /TRY/],
  [/^(RS|RUPEES?)$/, /INR|LKR|MUR|NPR|PKR/],
  [/^KR$/, /DKK|ISK|NOK|SEK/],
  [/^₹$/, /INR/],
  [/^₱$/, /PHP/],
  [/^₪$/, /ILS/],
  [/^RP$/, /IDR/],
  [/^RM$/, /MYR/],
  [/^ZŁ$/, /PLN/],
  [/^KČ$/, /CZK/],
  [/^FT$/, /HUF/],
  [/^FR$/, /CHF/],
];

/** Returns whether the upper-case `symbol` is the code, sign or name of `currencyCode`. */
export function isCurrencySymbol(symbol, currencyCode) {
  if (symbol === currencyCode) return true;
  const [, prefix] = /^([A-Z]{1,3}) ?\$$/.exec(symbol) ?? [];
  if (prefix) {
    const codePrefix = { R: 'BRL', NT: 'TWD', RD: 'DOP' }[prefix] ?? prefix;
    return currencyCode.startsWith(codePrefix) && DOLLAR_SIGN_CODES.test(currencyCode);
  }
  return CODE_PATTERNS_BY_SYMBOL.some(
    ([symbolPattern, codePattern]) => symbolPattern.test(symbol) && codePattern.test(currencyCode),
  );
}
