/**
 * The words that a model may add to those of a draft. None names a plant, body part, illness,
 * person, quantity or way of using an oil, and none gives a verdict on safety.
 */
export const ALLOWED_WORDS = `
  a about according across act action add after again aim alike all along alongside already also
  although am among an and another answer any appear approach are area around as ask associate at
  away back balance base basic be because become been before begin behind being believe belong
  beside best better between both brief bring broad brought but by call came can case central
  change character chief choice choose chosen class classic close come common compare concept
  connect consider contrast could count depend describe description detail differ difference
  different distinct do does done down draw drawn due during each ease effect either else emphasis
  encourage especially essentially even every everyday example explain familiar far favour favourite
  feature feel felt find first fit focus follow for form found framework from gave general gentle
  gently get give given go goes gone good got group guide had hand happen has have held help here
  hold how however I I'd I'm idea if imagine in include into involve is it it's its itself job just
  keep kept key kind know known language last later lead lean led less let library lie light like
  likely likewise link list little long look made main make many matter may me mean meant meanwhile
  mention might mild more most move much name natural nature need notice now of offer often on
  onto or other our out over overall own pair part particular people perhaps person perspective
  pick picture place plain play point popular practice practitioner prefer purpose put
  quality question quite rather reach read really reason refer reflect regard relate result role
  said same say see seem seen sense serve set settle share short show shown side sign similar
  simple simply since sit situation slight so soft some someone something sometimes soothe sort
  sound speak stand start stay steady still such suggest sum summary support tell tend term than
  that that's the their them theme themselves then theory there there's therefore these they
  they're thing think this those though thought through time to together too towards tradition
  traditional traditionally turn typical typically under understand understood up us use
  usual value very view want was way we well were what what's when where whereas whether which
  while who whole whose why wide will with within word work would yet you you'd you'll you're your
`;
