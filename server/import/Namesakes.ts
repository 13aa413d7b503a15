import { nationalDigits } from '@baytill/domain';

/** Text as rows are matched by it. Accents and punctuation stay, as they tell names and part numbers apart. */
export const matchKey = (text: string) => text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');

interface Person {
  name: string;
  phone?: string | null;
  email?: string | null;
}

/** Finds who a row could be: those of its name who share its phone or e-mail, or else have none that differs. */
export class Namesakes<Entry extends Person> {
  private readonly lists = new Map<string, Set<Entry>>();
  private readonly digits = new Map<string, string>([['', '']]);
  private readonly locale: string;

  constructor(locale: string) {
    this.locale = locale;
  }

  add(entry: Entry): void {
    this.keysOf(entry).forEach(key => this.lists.set(key, (this.lists.get(key) ?? new Set<Entry>()).add(entry)));
  }

  remove(entry: Entry): void {
    this.keysOf(entry).forEach(key => this.lists.get(key)?.delete(entry));
  }

  find(person: Person): ReadonlySet<Entry> {
    const [anyone, samePhone, sameEmail, sameBoth] = this.keysOf(person);
    const [, noPhone, noEmail, neither] = this.keysOf({ name: person.name });
    const { phone, email } = person;
    const unopposed = phone ? (email ? neither : noPhone) : email ? noEmail : anyone;
    const tried = [sameBoth, phone && samePhone, email && sameEmail, unopposed];
    return tried.map(key => this.lists.get(key || '')).find(list => list?.size) ?? new Set();
  }

  /** The same however the name, phone and e-mail are written. */
  identityOf = (person: Person) => this.keysOf(person)[3];

  private keysOf({ name, phone, email }: Person) {
    const digits = this.digits.get(phone ?? '') ?? nationalDigits(phone!, this.locale);
    this.digits.set(phone ?? '', digits);
    const named = matchKey(name);
    const [byPhone, byEmail] = [`\nphone ${digits}`, `\nemail ${matchKey(email ?? '')}`];
    return [named, named + byPhone, named + byEmail, named + byPhone + byEmail] as const;
  }
}
