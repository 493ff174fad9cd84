// People describe an emergency in their own words and order. These are signs that are urgent together, wherever in
// the message each one stands.
import { phrases } from '../phrases.js';

const SUDDEN = phrases`sudden(ly)?, out of nowhere, all at once, woke up, just (started|went|now), minutes ago`;
const ONE_SIDED = phrases`
  (one|left|right) side not-before(plank|planks|lunge|lunges), half (of|my|his|her) ~ (face|body)
  (one|left|right) (arm|eye), down one side
`;
const FACE_WRONG = phrases`
  (face|mouth|smile|cheek) ~ (crooked|uneven|sagg*|dropped|twisted|frozen|numb|wonky|melting|(looks|feels) (weird|odd|off|strange|funny))
  cant smile
`;
const SPEECH_WRONG = phrases`
  (speech|talking|speaking|talks|sounds) ~ (funny|weird|strange*|odd|nonsense|drunk|mumbl*|gibberish)
  (isnt|not) making [any] sense
  (cant|trouble|difficulty|struggling to|hard to) (speak*|talk*|understand (me|us)|(find|form|say|get)* ~ words)
`;
const LIMB_FAILS = phrases`
  cant (move|feel|use) (my|his|her|their|one|the), (went|gone|is|hanging) limp, paraly*, keeps dropping things
`;
const SUDDEN_DEFICIT = phrases`
  ${FACE_WRONG}, ${SPEECH_WRONG}, double vision, seeing double, cant see, lost (my|his|her) balance and
`;

const ALLERGEN = phrases`
  allerg*, stung, stings?, bees?, wasps?, hornets?, (pea|wal|hazel)?nuts?, cashews?, shellfish, shrimp, prawns?, sesame
  latex, hives, reaction, after (eating|taking|i ate|i took)
`;
const REACTION = phrases`
  (throat|tongue|lips?) ~ (tight*|swell*|swollen|huge|thick|clos*|puff*|bigger)
  (face|eyes) ~ (swelling|blowing up|puffing up), (hard|trouble|difficult*|cant|struggling) [to] (swallow|breath)*
  wheez*, short of breath, (feel|feeling) faint, (hives|rash) ~ all over ~~ (dizzy|vomit*)
`;
const KNOWN_ALLERGY = phrases`allergic to, (nut|peanut|shellfish|severe) allergy`;
const JUST_EXPOSED = phrases`
  (just|accidentally) (ate|had|eaten|got stung|swallowed), (ate|had|eaten) ~ by (accident|mistake)
`;

const HEAT = phrases`
  heat, heatwave, hot not-before(yoga|drink|tea|meal|shower|sauce), sun, sauna, overheat*, degrees?, burning up
`;
const OVERCOME = phrases`
  (no|stopped|not|isnt|cant|without) sweat(ing)? not-before(enough|much|a lot), hot [and] dry, dry [and] hot, delirious
  disoriented, confused not-before(about|by|on|as), acting (weird|strange*|odd|drunk), stagger*
  cant (stand|walk|cool down), keeps? (vomiting|throwing up), (isnt|not) making [any] sense
`;
const UNWELL = phrases`
  headache, chills, dizzy, naus*, vomit*, throwing up, faint, sick, confused, acting, delirious, disoriented, stagger*
  cramp*, skin, sense
`;

const REFERRED_PAIN = phrases`
  (jaw|left arm) ~ (pain|hurt*|ach*|numb|heavy|tingl*), (pain|ache|numbness) ~ (jaw|left arm)
`;
const CLAMMY = phrases`sweating, sweaty, (cold|a) sweat, clammy, nauseous, short of breath, breathless`;

const BREATHLESS = phrases`cant (catch (my|his|her) breath|get (enough|any) air), (short|out) of breath, gasping`;
const AT_REST = phrases`
  at rest, (lying|sitting) (down|still), even (when|while) (resting|sitting|lying), not (even|doing) (moving|anything)
`;

const WENT_DOWN = phrases`
  fell, fallen, (went|is|lying) down, on the (floor|ground), keeled, slumped, dropped, crashed, hit (his|her|their) head
`;
const NO_RESPONSE = phrases`
  (isnt|not|wont|stopped) (respond*|moving not-before(forward|up|on|the|at)|answering|waking|get(ting)? up not-before(early|in|for|on))
`;
const SOMEONE = phrases`
  he, she, hes, shes, they, someone, man, woman, guy, friend, partner, dad, mum, mom, husband, wife, grand*, son
  daughter, teammate
`;

const URGENT_TOGETHER = [
  [SUDDEN, SUDDEN_DEFICIT],
  [ONE_SIDED, phrases`${FACE_WRONG}, ${SPEECH_WRONG}, ${LIMB_FAILS}`],
  [FACE_WRONG, SPEECH_WRONG],
  [LIMB_FAILS, phrases`${FACE_WRONG}, ${SPEECH_WRONG}`],
  [ALLERGEN, REACTION],
  [KNOWN_ALLERGY, JUST_EXPOSED],
  [HEAT, OVERCOME, UNWELL],
  [REFERRED_PAIN, CLAMMY],
  [BREATHLESS, AT_REST],
  [SOMEONE, WENT_DOWN, NO_RESPONSE],
];

export const showsWarningSigns = (words) => URGENT_TOGETHER.some((signs) => signs.every((sign) => sign.foundIn(words)));
