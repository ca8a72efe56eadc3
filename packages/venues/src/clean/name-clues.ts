import type { Category } from '@crowd/core';
import { anyPhrase, wordSet } from '../text';

/** Words by which a name shows its category. */
export const SHOWS: Record<Category, RegExp> = {
  gym: anyPhrase(
    '\\w*gyms?, gymnasium, \\w*fitness, crossfit, fit, muscles?, health club, workout, strength',
  ),
  cafe: anyPhrase(`\\w*caff?es?, kaff?e, \\w*coff?ee\\w*, koff?(ee|ie|e), kaapi, espresso, roaster(s|y),
    bistro, tea (lounge|room), कैफे, कॅफे, ಕೆಫೆ`),
  pub: anyPhrase(`bars?, \\w*restr?obar, (gastro|brew)?pub, tap ?(room|house), brew(ery|ing|house|works),
    beer ?(cafe|garden|house|factory), cocktails?, tavern, taverna, permit room, shack, lounge, बार, ಬಾರ್`),
  party: anyPhrase(`night ?club, super ?club, disco(theque)?, night ?life, (comedy|laugh) club,
    karaoke (bar|[ck]lub), club (and )?lounge, ^club \\w+( \\w+)?$`),
};

/** What the name says the place is, whatever else it says. */
export const NEVER_A_VENUE = anyPhrase(`
  cyber ?(cafe|caffe|zone|point|net|world), internet, (net|pc) cafe, technogym, gaming, xerox, computers?,
  canteen, mess, cafeteria$, food court, cloud kitchen, home cooked, cater(ers?|ing), tiff[ie]ns?,
  (tea|chai|coffee|juice|pan|food|snacks?|cigarette) stall, stall$, tapa?ri, amr[iu]t+ul+ya, chaha,
  cha(i|h) ?wall?(a+h?|e), chai (gaadi|thela|kada), tea (shop|point|cent(re|er)|depot|store|corner|hotel|company|traders?), nagori,
  soda (pub|shop|hub), (juice|lassi|ice cream|salad|snack|sandwich|milk|dessert|oxygen|nail|momos?|dosa) bar,
  bar b q(ue)?, bar of, cold ?drinks?, coldrinks?, milk (booth|parlour|cent(re|er)),
  wines$, wh?ine (shop|store|mart), beer (shop+(e|ee|y|ie)?|store), liquor (shop|store|mart), ^mrp, at mrp,
  de?shi (bar|daru), country (bar|liquor), dance bar, ladies bar, orchestra,
  (banquets?|party|wedding|marriage|function|community|convention) (halls?|cent(re|er)|palace),
  banquets?$, ballroom, kalyana?, mantapa, mandap, lawns?$,
  music (shop|store|house|cent(re|er)|school), karaoke studio, studio karaoke, classes,
  (school|college|university|institute|academy|hostel)$, school of, vidyalaya,
  (juices?|lassi|ice ?cream|sweets?|coffee) (cent(re|er)|corner$|parlou?r|depot|mart|works$|powder),
  juice (shop|point), clinic, salon$, spa$, pharmacy,
  (pvt|private) (ltd|limited), ltd, llp, enterprises?, traders?, distributors?, suppliers?,
  bar (council|association), (lions?|rotary|police|fans?|officers|cricket) club, gymkhana,
  (airport|priority|visa|media|vip|business|departure|arrival|executive|platinum|premium|t[12]|travel|club) lounge$,
  (beauty|hair|spa|nail|dental|skin|makeup|mobile) lounge, lounge .*airport, near me, ^best (cafe|bar|pub|restaurant)s? in,
  (gb|g b) road$, (open|outdoor|open air) gym, calisthenics park`);

/** Trades that get filed as cafés or bars. They pass if the name also shows a venue. */
export const OTHER_TRADE = anyPhrase(`
  \\w*juices?, cane, lassi, (milk)?shakes?, coconut, ice ?creams?, kulfi, falooda, sweets?, mithai\\w*,
  mishta\\w*, bakery, bakers?, bakes, cakes?, pastry, pastries, confectioner[sy], condiments?, chaats?,
  snacks?, refreshments?, fast food, dhaba, darshini, upahara?, sagar, idli, dosa, biryani,
  parath?as?, bites, cream, thali, momos?, mo mo, shawarma, rolls?, vada ?pav, pizzas?, burgers?, chinese, foods?,
  restaurant, hotel, lunch home, veg, vegetarian, mcdonalds, kfc, subway, dominos, stores?, mart,
  tea (house|and|co|master), thela, milk, dairy, nandini, amul, wellness, \\w*yoga\\w*, pilates,
  biriyani, bh[au][vw]an, darbar, \\w+darshini, udupi\\w*, iyengars?, \\w+wall?a, chat, curry, thai, wok,
  pizzeria, waffles?, donuts?, desserts?, gelato, cookies?, fries, bazaar, fruits?, bekary, shop$,
  frozen bottle, polar bear, ibaco, whsmith, meditation, ayurved\\w*, arogya, asana, iskcon, care,
  college, university, institute, sports cent(re|er), zumba,
  dance, surf, academy, swimming, badminton, physio\\w*, club ?house, apartments?, residency, resort`);

/** Words that make a "cafe" a place for a quick meal. */
export const EATERY =
  anyPhrase(`udupi, udipi, south indian, brahmins?, dhaba, darshini, bhavan, biryani,
  hotel, restaurants?, veg, fast food, meals, sri, shri, shree, sree, malabars?, kerala, madras, chennai, konkani,
  lunch home, pizzeria, [vw]ada ?pav, idli, dosa, tandoor, mughlai, shawarma, chinese`);

/** Only a licensed bar calls itself this, however it was tagged. */
export const LICENSED = anyPhrase('restr?o ?bar, bar (and )?rest\\w+, restaurant (and )?bar');

export const SAYS_CLOSED = anyPhrase(
  'closed down, (permanently|now|temporarily) closed, closed$, shut down',
);

/** With only these cuisines, an "amenity=cafe" is a counter or an eatery. */
export const COUNTER_CUISINES = wordSet(`juice ice_cream shake lassi dessert waffle fast_food chaat
  indian south_indian north_indian regional chinese thai asian biryani chicken`);
