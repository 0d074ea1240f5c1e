/** The Greek capitals that look like Latin ones. Greek plates use only these. */
const GREEK_LOOKALIKES = 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const LATIN_LOOKALIKES = 'ABEZHIKMNOPTYX';
const LOOKALIKE_PATTERN = new RegExp(`[${GREEK_LOOKALIKES}]`, 'g');

/** Upper-cases `text` and drops its accents. Final sigma becomes Σ like any other. */
export function toPlainUpperCase(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();
}

export function replaceGreekLookalikes(upperCaseText: string): string {
  return upperCaseText.replace(LOOKALIKE_PATTERN, letter =>
    LATIN_LOOKALIKES.charAt(GREEK_LOOKALIKES.indexOf(letter)),
  );
}
