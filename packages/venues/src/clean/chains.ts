import type { Category } from '@crowd/core';
import { squash, wordsOf } from '../text';

export interface Chain {
  name: string;
  category: Category;
  /** Shorter or older names that people search by. */
  otherNames: string[];
}

type Entry = [name: string, spellings: string, otherNames?: string[]];

// Spellings are patterns over a name's first words, squashed. What follows them is the branch.
const ENTRIES: [Category, Entry[]][] = [
  [
    'cafe',
    [
      ['Cafe Coffee Day', '(caff?e)?coff?ee?day(ccd|e?xpress|lounge|square)?|ccd(cafe)?', ['CCD']],
      ['Starbucks', '(tata)?starbucks?(coffee|cafe)?'],
      ['Third Wave Coffee', '(the)?(third|3rd)wave(coffee|cafe)?(roasters?|shop)?'],
      ['Blue Tokai', '(the)?bluetokai(coffee|cafe)?(roasters?)?', ['Blue Tokai Coffee Roasters']],
      ['Costa Coffee', 'costa(coffee|cafe)', ['Costa']],
      ['Barista', '(cafe)?barista(coffee(house|shop)?|cafe|lavazza|creme|dinn?er)?(espressobar)?'],
      ['Chaayos', 'chaa?yos(cafe)?'],
      ['Chai Point', 'chaipoint'],
      ['Chai Sutta Bar', 'chaisuttabar'],
      ['Hatti Kaapi', 'hattikaa?pi'],
      ['Cothas Coffee', 'cothas(coffee)?'],
      ['Tim Hortons', 'timhortons?'],
      ['The Coffee Bean & Tea Leaf', '(the)?coffeebean(and)?(the)?tealeaf', ['CBTL']],
      ['Coffee by Di Bella', '((coffee|cafe)by)?dibella(coffee)?'],
      ['abCoffee', 'abcoffee'],
      ['McCafé', 'mccafe'],
      ['Theobroma', 'theobroma(patisserie|bakery)?'],
      ['Tea Villa Cafe', 'teavilla(cafe)?'],
      ['Tea Post', 'teapost'],
      ['Pret A Manger', 'pretamanger'],
      ['Indian Coffee House', 'indian?coffeehouse'],
    ],
  ],
  [
    'pub',
    [
      ['The Beer Cafe', '(the)?beercafe'],
      ['The Bar Stock Exchange', '(the)?barstockexchange', ['TBSE']],
      ['The Irish House', '(the)?irishhouse'],
      ['Doolally Taproom', 'doolally(taproom)?'],
      ["Pop Tate's", 'poptates'],
      ['British Brewing Company', 'britishbrewing(company|co)(bbco)?'],
      ['Hard Rock Cafe', 'hardrockcafe'],
    ],
  ],
  [
    'gym',
    [
      ['cult.fit', 'cult(fit(ness)?|gym)(gym|cent(re|er))?', ['Cult']],
      ["Gold's Gym", 'goldsgym'],
      ['Anytime Fitness', 'anytimefitness(gym)?'],
      ['Snap Fitness', 'snapfitness(gym)?'],
      ['Talwalkars', 'talwa[lr]kars?(gym)?'],
    ],
  ],
];

const CHAINS = ENTRIES.flatMap(([category, entries]) =>
  entries.map(([name, spellings, otherNames = []]) => ({
    chain: { name, category, otherNames },
    spellings: new RegExp(`^(?:${spellings})$`),
  })),
);
/** "Cult" alone is the chain, but "Cult Lounge" is not. */
const BY_OTHER_NAME = new Map(
  CHAINS.flatMap(({ chain }) => chain.otherNames.map((name) => [squash(name), chain])),
);
const ANY_SPELLING = new RegExp(CHAINS.map(({ spellings }) => spellings.source).join('|'));
/** No spelling above has more words. */
const MAX_WORDS = 7;

/** The chain that a name starts with, and the rest: "Starbucks - Juhu" leaves "Juhu". */
export function findChain(name: string): { chain: Chain; rest: string } | null {
  const known = BY_OTHER_NAME.get(squash(name));
  if (known) return { chain: known, rest: '' };
  const parts = name.split(/(?<=[\s,|(–-])/);
  for (let count = Math.min(parts.length, MAX_WORDS); count > 0; count--) {
    const head = squash(parts.slice(0, count).join(''));
    const found = ANY_SPELLING.test(head) && CHAINS.find(({ spellings }) => spellings.test(head));
    if (!found) continue;
    const rest = parts
      .slice(count)
      .join('')
      .replace(/^(?:at |in |[^\p{L}\p{N}])+|[()]/giu, '');
    return { chain: found.chain, rest: wordsOf(rest).length > 0 ? rest.trim() : '' };
  }
  return null;
}
