import { foldText } from "@/lib/ledger/fold";

const MONTHS = [
  "january জানুয়ারি জানুয়ারী जनवरी",
  "february febuary ফেব্রুয়ারি ফেব্রুয়ারী फरवरी",
  "march মার্চ मार्च",
  "april এপ্রিল अप्रैल अप्रेल",
  "may মে मई",
  "june জুন जून",
  "july জুলাই जुलाई",
  "august আগস্ট আগষ্ট অগাস্ট अगस्त",
  "september সেপ্টেম্বর सितंबर सितम्बर",
  "october অক্টোবর अक्टूबर अक्तूबर",
  "november নভেম্বর नवंबर नवम्बर",
  "december ডিসেম্বর दिसंबर दिसम्बर",
].map((names) => foldText(names).split(" "));

/** From 1, for a folded name or the start of one. Hindi shortens a month to two letters. */
export function monthOf(word: string): number | undefined {
  if (word.length < (/^[a-z]/.test(word) ? 3 : 2)) return undefined;
  return MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1 || undefined;
}
