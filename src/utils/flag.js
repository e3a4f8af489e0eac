const REGIONAL_A = 0x1f1e6;

/** The flag emoji of a two-letter country code, or undefined for any other group key. */
export const flagOf = (code) =>
  /^[A-Z]{2}$/.test(code)
    ? String.fromCodePoint(...[...code].map((letter) => REGIONAL_A + letter.charCodeAt(0) - 65))
    : undefined;
