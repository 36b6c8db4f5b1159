import { initialsOf } from "@/lib/ledger/initials";

test.each([
  ["ravi stores", "RS"],
  ["Abdul Karim", "AK"],
  ["Md. Rahim Uddin", "RU"],
  ["Mohammad", "M"],
  ["মোঃ রহিম উদ্দিন", "র"],
  ["श्री प्रकाश", "प्र"],
  ["🙂", "🙂"],
])("%s has the initials %s", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
