// Code that uses an Intl member missing from Hermes must fail here as it would on a phone.
const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

for (const memberName of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(memberName)) delete Intl[memberName];
}
delete Intl.NumberFormat.prototype.formatToParts;
