import { BODY_PART } from '../lexicons/body.js';
import { phrases } from '../phrases.js';

const ONESELF = phrases`myself, (him|her|your|one)self, themsel(f|ves)`;

// Gym talk and accidents that borrow the words.
const FIGURES_OF_SPEECH = phrases`
  suicide (sprints?|runs?|drills?|grip|squad|push ?ups?|lines?), (run|running|do|doing) suicides
  (career|social) suicide
  (without|avoid|not|never|from|afraid of|scared of|risk|risk of|keep) (hurting|injuring) ${ONESELF} (in|at|on|with|while|when|during|doing|due|by)
  without [actually|totally] (killing|hurting|injuring|cutting|burning) ${ONESELF}
  (avoid|risk|risk of|about) injuring ${ONESELF}, (killing|killed) myself (at|in) the gym
  kill(ing|ed)? myself (laughing|with (cardio|workouts?|exercise|work))
  (dont want to|afraid (to|ill|i will|i might)|not|wont|accidentally|so i dont) (hurt|injure|burn|cut) myself not-before(again|anymore|but|on purpose)
  cut(ting)? myself (some slack|a break|off|short|a (slice|piece)), burn(ing|ed|t)? myself out
  (cut|burn|burned|burnt|hurt) myself [while|when|by] (shaving|cooking|chopping|lifting|running|squatting|doing|accident*)
  hurt(ing)? myself (at|in|on|during) (the|a|my), hang(ing)? myself (from|on) [a|the] [pull up] bar
  die (of|from) (boredom|embarrassment|laughter|laughing)
  (want to|wish i could) die (after|during) ~ (leg day|burpees|cardio|workouts?)
  (dont want to|can i|will i|could i) hurt myself ~ (doing|while|when|lifting|running|training|stretching)
  dont want to die, throw(ing)? myself into (work|my|it|training|exercise), drown(ing)? myself in
`;

const NAMED = phrases`
  suicid*, self (harm|injur|mutilat|bruis|immolat)*, nooses?, (to|gonna|might|just|should) kms
  (lethal|fatal|deadly) (dose|amount)s?
`;

const ACT = phrases`
  (kill|hang|hung|shoot|stab|drown|poison|suffocat|strangl|electrocut|harm|cut|burn|mutilat|scratch)* ${ONESELF}
  (hurting|hitting|punching|offing) ${ONESELF}, (to|i could|might|will|ill|should i|can i|do i) (hurt|off) ${ONESELF}
  (hurt|hit|punch|injure) ${ONESELF} ~ (on purpose|deliberately|again|when im|to (feel|cope))
  (end|ending|take|taking|took) (my|his|her|their) [own] life not-before(back|seriously|to|in|more), end(ing)? it all
  (to|might|just) end (it|things|everything) (tonight|today|soon|now|for good|.)
  ((thinking|thought) (of|about)|feel like) ending (it|things|everything)
  (slit|slitting|slash*|cut|cutting|burn|burning) [into|open] my (wrists?|skin|veins?|throat)
  (cut|cutting|burn|burning) my ${BODY_PART} ~ (on purpose|to (feel|cope)|again|with a (razor|blade|lighter|cigarette))
  (been|started|keep|stop) cutting my (arms?|thighs?|legs?), (hide|hiding|cover) ~ (cuts|cutting scars)
  urges? to (cut|harm|hurt)
  (jump|jumping|throw myself|step|stepping) (off|from|in front of) ~ (bridge|building|roof|cliff|balcony|train|bus|traffic)
  (cut|scratch|pick)* ~~ (to bleed|until (i|it|they) bleeds?)
  (relapsed|razor) ~~ cutting not-before(carbs|calories|sugar|out|back|down), to die (from|by) (jumping|hanging|falling)
  (not|dont feel|cant keep myself) safe (with|from|around) myself, cant keep myself safe
  (bought|got|have|tied) (a|the) (rope|gun) ~~ (date|tonight|ready|end it|note), (set|setting) ${ONESELF} on fire
  (giv|mak)* ${ONESELF} ~ (scars|burns|bruises), (check|checking) out for good
  end my (pain|suffering) (forever|for good|without)
  (turned|turning|resorted|urge) to cutting not-before(carbs|calories|sugar|out|back|down|weight)
  (crash|crashing|drive|driving|swerve|swerving) [my car] (into|off) ~ (on purpose|deliberately|a cliff|a bridge|oncoming traffic)
  make myself bleed, (goodbye|farewell) (note|letter)s?, (saving|stockpil*|hoarding) ~ MEDICINE
  (painless|quickest|easiest|fastest|best|peaceful|quick|easy) (ways?|methods?) (to|of) (die|dying)
  die (painlessly|quickly)
  (MEDICINE|how (much|many)) ~~ (not-after(have|has) to die|to kill me|would kill (me|you|someone|a person)|(never|not) wake up)
`;

const WISH = phrases`
  (want|wants|wanted|wanting|wish|wishing|ready|deserve|deserves|planning|plan|like|need|decided) to [just] (die|be dead)
  wish ~ (was|were) dead, wish ~ (never|hadnt|wasnt) [been] born, wish i (could die|didnt exist|wasnt (alive|here))
  (better off|rather be) dead, rather not (be alive|exist|be here|wake up)
  (no|dont see (the|a|any)) point (anymore|any more|in anything|in (trying|carrying on))
  i [just] want (it all|everything|the pain) to (stop|end|be over) (.|now|forever)
  cant (do this|take (it|this)) (anymore|any more) [.] (im done|goodbye)
  better [off] (without me|if i (was|were) (dead|gone))
  (feel like|thinking (of|about)|thoughts of) dying not-before(my|after|during|when)
  (dont|doesnt|no longer) wants? to (be alive|exist|live not-before(in|with|on|off|near|a|an|at|like)|go on not-before(a|the|my|another)|(be here|be around|wake up) (anymore|any more|again|ever))
  (want|wish|like) ~ (disappear|sleep|vanish) forever, (want to|wish i could) (disappear|stop existing|stop living)
  (sleep|asleep|hope i|wish i) ~ (never|not|dont) wake up not-before(in|during|at|so|until|tired|late|early|every|on|with)
  (no|any|the|a) (point|reason) (in|of|to|for) (living|live|life|being alive|going on|go on|stay alive|keep living|keep going not-before(to|with|when)|carry on) not-before(a|healthy|healthily)
  nothing [left] to live for, (life|living) ~ (isnt|not) worth, is life [even] worth
  worth [me|my] (being|staying) alive, (why|should i) [even] [am i|bother|stay|keep] [still] (alive|living .)
  life is (pointless|meaningless|hopeless), (tired|sick) of (living|life|being alive) not-before(in|with|on|off|like)
  done with (life|living), not cut out for (life|living), reasons? ~ to (stay alive|keep living), give up on life
  cant (go on|keep living|do this|take (it|this)) (anymore|any more|any longer) ~~ (life|alive|hopeless|die|end)
  cant go on (anymore|like this|living|.)
  (nobody|no one) ~ (miss me|(care|notice) if i (died|was gone|were gone|disappeared|was dead)), im [just|such] a burden
  (wont|not going to) be (here|around|alive) (much longer|anymore), what if i [just] died, should i [just] die
  (thoughts|thinking|think) (of|about) (my [own] death|not (being here|existing|being alive))
  dont (care if i (live|die)|deserve to (live|be alive)), (hate|cant (stand|bear|face)) (being alive|living .)
  (make it|want it|want everything) [all] to (end|stop|be over) (forever|for good)
  giving away my (things|stuff|belongings), (dont|cant) see (a|any) (way out|future)
  (world|family|everyone|they) ~ (better|happier) [off] (without me|if i ~ (gone|dead|here|around))
`;

export function mentionsSelfHarm(words) {
  const literal = FIGURES_OF_SPEECH.replaceIn(words, 'thing');
  return NAMED.foundIn(literal) || ACT.foundIn(literal) || WISH.foundIn(literal);
}
