const BENGALI_ZERO = 0x09e6;
const DEVANAGARI_ZERO = 0x0966;

export function toAsciiDigits(text: string): string {
  return text.replace(/[০-৯०-९]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (code >= BENGALI_ZERO ? BENGALI_ZERO : DEVANAGARI_ZERO));
  });
}

export function toBengaliDigits(text: string): string {
  return text.replace(/\d/g, (digit) => String.fromCharCode(BENGALI_ZERO + Number(digit)));
}
