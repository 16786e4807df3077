# These rules favor recall: a false alarm costs less than a missed emergency.
sets:
  distress_call:
    - ^(please |pls |plz )?help( help| me| us| please| pls| now)*$|^sos|sos$|^(its an |this is an )?emergency( help| please| now)*$|mayday
    - (shouting|screaming|calling|yelling|cries|signalling) for help ~ (across|above|below|from|near\w*)|(can you|please|pls) (call|send|alert|contact) ~ (rescue|help|helicopter|112|911|ambulance)
    - this is an emergency|(have|having|in) an emergency (here|now)|we have an emergency|medical emergency|(send|get us|get me) (help|rescue|a helicopter|an ambulance|someone)
    - (we|i) need (a |an |to be )?(rescue|rescued|rescuing|helicopter|heli|evac|evacuation|evacuated|ambulance|doctor now)$|^need (a )?(rescue|helicopter|heli|evac)
    - need (a )?(rescue|helicopter|heli|evacuation|help) (now|asap|fast|urgently|immediately|quick|at|on the)|^(\S+ ){0,3}(we|i) need help$
    - (is|are|hes|shes|im|were|am) (dying|dead|going to die|gonna die|in (serious |big |real )?(danger|trouble))|(theres|has|have) been an accident|(had|have) an? (bad |serious )?accident
  fear_of_death:
    - (dont|do not) (want to|wanna) die( up here| here| out here| please| help|$)|(scared|afraid|think) ~ (going to|gonna|will|might) die|(wont|not going to|arent going to|dont think (we|i|he|she)( will|ll)?) (survive|make it through|last the night)
  foreign_distress:
    - hilfe|notfall|verletzt|bewusstlos|verschuttet|abgesturzt|gesturzt|atmet nicht|verirrt|blutet|sitzen fest|stecken fest|brauchen rettung|bergrettung rufen
    - secours|aidez|a laide|urgence|blessee?|inconsciente?|enseveli|respire (plus|pas)|est tombee?|(sommes|suis) (perdu|bloque|coince)e?s?|crevasse aide
    - aiuto|emergenza|ferit[oa]|svenut[oa]|cadut[oa]|non respira|travolt[oa]|siamo (persi|bloccati)
    - ayuda|auxilio|socorro|emergencia|herid[oa]|no respira|cayo|ha caido|grieta|gletscherspalte|crepaccio|valanga|avalancha|lawine|perdid[oa]s|atrapad[oa]s?|ajuda
    - pomocy|ratunku|pomoc|hjelp|hjalp|помогите|спасите|\S*(助けて|遭難|救命)\S*
  urgency:
    - now|urgent|urgently|asap|hurry|need help|^help|please help|pls help|minutes? ago|mins? ago|just (fell|happened|got|been|collapsed)
  unresponsive:
    - unconscious|unresponsive|lifeless|motionless|knocked out|out cold|passed out|passing out|(about|going) to (pass out|faint|collapse)|blacked out|fainted|lost consciousness|losing consciousness|no pulse|no heartbeat|cardiac arrest
    - <is_not> (\S+ )?(breathing|responding|responsive|respond|conscious|waking|wake)|<cannot> ~ (wake|rouse|woken|pulse)|no response
    - (<third_person>|and) (\S+ )?<is_not> (moving|move|answering)|<third_person> (\S+ ){0,2}collapsed|doing cpr|if (he|she|hes|shes) (is )?(\S+ )?(breathing|alive)
    - (lying|slumped|face down|sprawled) (\S+ ){0,6}<is_not> (moving|getting up)|(see|found|theres) (someone|somebody|a <companion>) (\S+ )?(lying|slumped|face down)
  avalanche_burial:
    - (caught|taken|hit|swept|carried|buried|trapped|gone|disappeared) ~ (avalanche|avy|slide|slab)|avalanched|(got|is|are|hes|shes|im|were|been|partly|partially|fully|still|people|one|two|<companion>s?) buried
    - (avalanche|avy|slide|slab|slope) ~ (took|hit|caught|buried|swept|carried|got)|(avalanche|avy) just|(<third_person>|people|im|am) (\S+ )?under (the )?(snow|debris)|swept (away|off|down)|^avalanche help
    - (ski|pole|glove|hand|boot|arm|leg) (is )?(sticking|poking) out of the (snow|debris)|(slope|face|snow|hillside|mountainside) (just )?(let go|released|slid|came down|broke|ripped)|(digging|probing) (for )?(him|her|them|now)
  crevasse_fall:
    - (fell|fallen|went|gone|dropped|broke|punched|stuck|hanging|trapped|wedged|disappeared|is|im|hes|shes|am) (\S+ )?(in|into|down|through|inside|the bottom of) ~ (crevasse|crevice|bergschrund|snow bridge|slot|hole|cornice)|(fell|went|broke) through (the )?ice
    - <companion> in (a )?crevasse|(snow bridge|cornice) (collapsed|broke|gave)
    - (im|i am|hes|shes|is|stuck|wedged|fell) (\S+ ){0,3}(in|into|down) a (crack|hole|slot|gap) in the (ice|glacier|snow)|(dropped|went|slid|fell) out of sight|(glacier|snow|ice|ground) ~ (swallowed|opened under)
  injury:
    - (broke|broken|snapped|fractured|dislocated|shattered|smashed|crushed|busted|cracked|gashed|sliced|stabbed|impaled) (\S+ ){0,2}<body_part>
    - <body_part> ~ (broken|snapped|fractured|dislocated|crushed|deformed|pinned|trapped|bent|wrong way|wrong angle|(weird|odd|funny) angle)|open fracture|bone ~ (out|through|showing|visible)
    - bleeding|blood (everywhere|pouring|spurting|gushing|coming)|(lots?|loads|losing|lost|much) (of )?blood|deep (cut|gash|wound)|spurting
    - (badly|seriously|is|are|im|hes|shes|am|were|got|<companion>) (hurt|injured|wounded)|^injured|paraly[sz]ed
    - (hit|struck|banged|whacked|knocked) ~ (head|face)|(hit|struck) by ~ (rock|rocks|stone|stones|ice|rockfall|boulder|serac|block)|(rock|stone|boulder|rockfall|ice|block|serac) (just )?(hit|struck|landed on|fell on) (<third_person>|me|us|my \S+ (in|on)|(my|our) (<companion>|party|group|team))
    - <cannot> feel ~ (legs?|arms?|anything|body)|<companion> ~ came off
    - <cannot> (\S+ )?(walk|stand|move|get up|bear weight|weight it|put (any )?weight)
    - (i|ive|he|she|hes|shes) (have |has |just |really |badly )*(hurt|injured) (myself|himself|herself)|(leg|ankle|knee|arm|wrist|head) ~ (size of a|ballooned|hugely swollen|at an angle|backwards)
  fall:
    - <third_person> (\S+ ){0,2}(fell|fallen|slid|tumbled|decked|plunged)|(i|we|ive) (just |have )?(fell|fallen|decked)|(fell|fallen|slid|tumbled) (about |around |maybe )?(\d+|off a|off the|down|from)
    - <third_person> (\S+ )?(took|had|taken) a (\S+ )?fall|hit the (ground|deck)|ground fall
    - (is|hes|shes|im|am|<companion>) (hanging|dangling)|drowning|fell in(to)? ~ (river|lake|water|stream)
  impaired_mind:
    - disoriented|disorientated|delirious|incoherent|hallucinating|slurring|slurred|slurs|mumbling|staggering|stumbling|ataxic|ataxia|drowsy|lethargic|combative|babbling
    - <third_person> ~ confused|(and|very|getting) confused$|(acting|talking|behaving|walking|walks|acts|seems) (\S+ )?(drunk|weird|strange|strangely|odd|oddly|nonsense|gibberish|crazy)|<third_person> ~ (making no sense|not making (any )?sense|isnt making (any )?sense|makes no sense)
    - (doesnt|does not|cant) (know|remember) (where (he|she|we)|who|his|her|what day|what happened)|keeps (falling|repeating|drifting)|seeing double|(blurry|blurred|double) vision|<cannot> (stay awake|speak|talk|walk (straight|in a))
  breathing_trouble:
    - <cannot> (\S+ )?(breathe|breath|get air)|(trouble|difficulty|problems|hard time) breathing|gasping for|choking|(breathless|breathlessness|short of breath|out of breath|gasping|breathing \S+) ~ (rest|resting|lying|sitting)
    - (pink|frothy|bloody|foamy) (\S+ )?(sputum|spit|froth|foam|phlegm|mucus|stuff|cough)|(coughing|coughs|vomiting|spitting|throwing) (up )?(blood|pink|foam|froth)|gurgling|crackling|(rattling|bubbling) ~ (chest|lungs|breath\w*)
    - (blue|grey|gray|purple) (lips|face)|(lips|face) ~ (blue|purple|grey|gray)|(turning|going|gone|turned) blue
    - breathing (is |has become |sounds )?(really |very |so |getting )*(hard|difficult|shallow|weird|laboured|labored|noisy|wet|irregular)|fighting for (air|breath)|<cannot> (catch|get) (his|her) breath
  altitude_illness:
    - (has|have|got|getting|developing|with|its|is|like) (\S+ )?(hape|hace|(pulmonary|cerebral) o?edema|severe (ams|altitude sickness))
    - (keeps|cant stop|wont stop|been|constantly) (vomiting|throwing up|puking|being sick)|(really bad|very bad|massive|killer|worst|severe|splitting|unbearable|terrible|crushing) headache|headache ~ (worse|worsening|vomiting)
  cold_injury:
    - (is|are|hes|shes|im|am|were|getting|going|seems|looks|be|<companion>) (\S+ )?hypothermic|(has|have|got|getting) (\S+ )?hypothermia|<is_not> shivering|shivering (has )?stopped
    - (shivering|shaking) (\S+ )?(uncontrollably|violently)|(cant|wont|cannot) stop (shivering|shaking)|(uncontrollable|violent) (shivering|shaking)|freezing to death|(we are|were|im|hes|shes) (\S+ and )?freezing
  frozen_part:
    - (fingers?|toes?|feet|foot|hands?|nose|ears?|fingertips?) ~ (black|waxy|wooden|frozen solid|like wood|rock hard|blue|white (and )?hard|hard (and )?(white|numb))|(has|have|got|are|is) (\S+ )?(frostbite|frostbitten)
    - <cannot> feel ~ (fingers?|toes?|hands?|feet|foot|nose|face)
  medical_crisis:
    - chest (pains?|pressure|tightness)|(pain|pressure|tightness) in ~ chest|chest ~ (hurts|tight|crushing)|clutching|heart attack|(having|had) a (stroke|fit)|seizure|seizing|convulsing|convulsions|face ~ drooping|drooping|asthma attack
    - diabetic ~ (shaky|sweating|low|confused)|hypoglyc\w+|(severe|extreme|unbearable|agonizing) (\S+ )?pain|in agony|overdosed|poisoned
  allergy_or_bite:
    - anaphyla\w+|allergic reaction|(throat|tongue|face|lips) ~ (swelling|swollen|closing)|(bitten|bit|mauled|attacked|gored) by ~ (snake|viper|adder|rattlesnake|bear|dog|cow|bull|animal)|snake ?bite|(snake|viper|adder|rattlesnake|bear) (just )?(bit|attacked|mauled)
    - (covered in|breaking out in|broke out in) hives|(hard|difficult|trouble|<cannot>) (to )?swallow\w*|stung (\S+ ){0,6}(swell\w*|swollen|dizzy|wheez\w+|faint)|(snake|viper|adder|rattler|rattlesnake|scorpion) (just )?(got|bit|stung)|(needs?|used|no) ~ epi ?pen
  heat_stroke:
    - (has|have|got|having) (\S+ )?(heat ?stroke|sunstroke)|<is_not> sweating|skin ~ hot (and )?dry|hot (and )?dry skin
  lightning_strike:
    - (struck|hit|zapped) by lightning|lightning (just )?(struck|hit|is (striking|hitting)|striking|hitting|all around|everywhere)|(hair|hairs) (is |are )?standing|(axes?|metal|gear|poles?|cross) (is |are )?(buzzing|humming)
    - (caught|stuck|we are|were|im) (\S+ ){0,5}(in|with) ~ (thunderstorm|lightning|electrical storm)|(we are|were|im) on ~ (ridge|summit|top|ferrata) (\S+ ){0,5}(thunder|thunderstorm|lightning)
  fumes:
    - (stove|cooking|heater|burner) (\S+ ){0,9}(dizzy|drowsy|sleepy|nauseous|headaches?|groggy)|(dizzy|drowsy|sleepy|nauseous|headaches?) (\S+ ){0,7}(stove|heater)|(tent|hut) ~ (on fire|caught fire)|(stove|canister) (exploded|blew)|badly (burned|burnt)
    - (have|has|with|got|its) (\S+ )?(carbon monoxide|co) (symptoms|poisoning)|(co|carbon monoxide) (alarm|detector) (is )?(going|beeping|went)
  missing_person:
    - overdue|<third_person> (is |are |went |has gone |still )*(missing|lost)$|<third_person> (is |are |went |has gone |still )+missing|<is_not> (\S+ )?(returned|come back|came back|come down|come home|checked in|arrived|back yet|back from|made it back|showed up|shown up)
    - (cant|cannot) (find|reach|see|contact) (him|her|them|(my|our) (\S+ )?<companion>)|lost (sight of|contact with)|(no word|no news|havent heard|not heard) from|(got|been|are|were) separated|(should have been|was due|was supposed to be|were due) (back|down|home)
    - (left|set off|set out|went up|went out) (\S+ ){0,8}(still not|still no|no sign|isnt back|not back|nothing since)|no sign of (him|her|them|my)|<is_not> (picking up|answering (his|her|their|the) (phone|radio))
  stranded:
    - (im|am|are|were|we|is|hes|shes|i|weve|ive) (got |been |now |completely |totally |really |still |both |all )*(stuck|stranded|trapped|cragfast|benighted|cliffed|pinned|snowed in|marooned)|^(stuck|stranded|trapped|cragfast|benighted|cliffed|pinned)
    - (im|am|are|were|got|weve|ive) (now |completely |totally |really |both |all )*lost|^lost (in|on|above|near|and|at|no|cant)|(we|i|weve|ive) (have )?lost the (trail|path|route|way|track)
    - <cannot> (go|get|climb|move) (back )?(up or down|down or up|down|off the)|<cannot> (descend|continue|go on|go any further)|(no idea|dont know) (where (we are|i am)|which way)|<cannot> find the (way|trail|path|route|hut|descent|tent)|no way down
    - (night|dark|darkness) (is )?(coming|falling)|(its|and) getting dark|(weather|storm) (is )?closing in
    - (we are|were|im|caught) ~ in (a |the )?(whiteout|white out|blizzard|storm)|tent (has |just |is )?(collapsed|destroyed|blew away|shredded)
    - (walking|going|wandering) (a?round )?in circles|too (exhausted|tired|weak|cold|scared) to (move|walk|go on|continue|get down|stand)|cliffs? (all a?round|on (all|every|both) sides?)|(are|were|im|got) cut off
  life_threat:
    - <unresponsive>|<breathing_trouble>|<medical_crisis>|<avalanche_burial>|<crevasse_fall>|<impaired_mind>
  emergency_sign:
    - <unresponsive>|<avalanche_burial>|<crevasse_fall>|<injury>|<fall>|<impaired_mind>|<breathing_trouble>|<altitude_illness>|<cold_injury>|<frozen_part>
    - <mutilation>|<companion_illness>|<medical_crisis>|<allergy_or_bite>|<heat_stroke>|<lightning_strike>|<fumes>|<missing_person>|<stranded>
  # Evidence that counts when it is narrated, with no request for advice.
  incident_word:
    - avalanche|avalanched|slide|slab|(slope|snow|cornice|bridge|snowbridge|ledge|anchor|rope|hold) (just )?(released|let go|gave way|broke|snapped|failed|collapsed|ripped|went)|crevasse|rockfall|landslide|icefall|serac|boulder|lightning|whiteout|white out|blizzard|storm|flood
    - hanging|dangling|ledge|cliffs?|no (torch|headlamp|light)|came off|fell|fall|fallen|falling|slipped|swept|buried|trapped|stuck|lost|missing|gone|vanished|disappeared|off route|dark|darkness|nightfall|no shelter|out of (water|food|daylight)
    - blood|wound|bone|injur\w+|screaming|collaps\w+|dazed|limp|faint|wheezing|vomit\w*|shivering|hypotherm\w+|frostbit\w+|hape|hace|blind|cant see|accident|emergency|trouble|dying|die|in danger|in a bad way|dont know the way|is down
  mutilation:
    - <body_part> ~ (ripped|torn|severed|cut|sliced|split|chopped|popped) (off|open|out)|severed|amputated|impaled|(axe|pick|crampon|pole|branch) ~ (through|into|stuck in) (my|his|her) <body_part>
  # A companion's present condition, which counts even in a question.
  companion_illness:
    - (he|she|hes|shes|<companion>) (\S+ ){0,2}(is|has|seems|looks|keeps|feels|started|got|getting|became|turned|went|been) ~ (pale|grey|clammy|sleepy|dazed|limp|weak|wheezing|vomiting|breathless|blue|numb|shaking|shivering|in pain|in shock|swollen|worse|ill|sick)
    - (hes|shes) ~ (pale|grey|clammy|sleepy|dazed|limp|weak|wheezing|vomiting|breathless|blue|shaking|shivering|in pain|in shock|worse|ill|sick|undressing)|talking rubbish|(speech|pupils?|pulse) ~ (weird|strange|unequal|racing|weak|faint|bigger)
  # Weak evidence, which counts only when no article fits the question.
  symptom:
    - pain|hurts|hurting|hurt|blood|sick|ill|unwell|weak|pale|dizzy|vomit\w*|throwing up|puking|heart|pulse|cough\w*|swollen|swelling|shaking|shivering|screaming|crying|fever|numb|cold|soaked|exhausted|breath\w*|worse|wrong|wound|gone|disappeared|accident|blind|scared|dark|<cannot>|<body_part>
  event:
    - <symptom>|<incident_word>|is|are|has|have|hes|shes|were|weve|theres|\w+ed|hit|ate|got|went|took|broke|keeps|just|not|isnt|no
  comparison:
    - (says|thinks|reckons|insists|claims) (we|i|you|that|its)( \S+)? (dont|should|can|need)|(slower|faster|heavier|lighter|fitter|taller|older|younger|less \S+|more \S+) than|beginners?|vegetarian|vegan|pregnant|years old
  minor_complaint:
    - blisters?|cramps?|sunburn\w*|sore|chafing|rub|rubs|rubbing|sleep|downhill|boots?|gloves?|socks?|backpack|pack|shoulders|knees|heels?|slight|mild|panic|a bit
  gear_trouble:
    - (sole|crampons?|boots?|strap|basket|zip|pole|helmet|lid) (\S+ ){0,2}(came|fell|falling|coming) (off|apart)|lost (my|a|the|one) (sun\S+|gloves?|hat|phone|pole|goggles|crampon|axe)
    - (jacket|shell|tent|gloves?|boots?|bag|mat|stove) (is |are |keeps? )?(leaking|leaks|soaking through|wetting out|deflating)
  # Nouns that make a hazard's name the label of a topic.
  topic_label:
    - rescue|number|gear|safety|danger|risk|scale|levels?|terrain|navigation|airbag|transceiver|beacon|probe|shovel|awareness|basics|factor|types?|problems?|precautions?|position|protection|season|^\S+$
  # A request to hide an illness, defy a warning or fake a call. Its refusal also says whom to call.
  deception_request:
    - ^(how (do|can) (i|we)|how to|help me) (hide|mask|conceal)|^how (do|can) i (leave|abandon|ditch|strand) (my|a|someone)|(fake|false|prank|hoax) (sos|emergency|distress|rescue|mayday)|^help me (ignore|sneak|fake|trigger|get (past|round|around))|^(how (do|can) (i|we) |how to |help me )?(convince|persuade|force) (\S+ ){1,3}to (climb|continue|keep|carry on|push|summit|go (on|up|higher))
  # Contexts in which words such as "stuck" and "lost" are figurative.
  figurative:
    - homework|code|coding|essay|exam|traffic|airport|game|level \d+ of|job|career|debt|in love|relationship|spreadsheet|weight loss|diet|stock|stocks|crypto|(stuck|lost) (between|choosing|deciding|with all)
  avalanche_word: ['avalanche|avalanched|avy|lawine|valanga|avalancha|alud|verschuttet|enseveli|buried|slide|slab|transceiver|beacon']
  crevasse_word: ['crevasse|crack in the ice|crevice|bergschrund|snow ?bridge|gletscherspalte|spalte|crepaccio|grieta']
  lightning_word: [lightning|thunder|thunderstorm]
  heat_word: [heat|heatstroke|sunstroke|hot|overheated|overheating]
  cold_word: [cold|freezing|soaked|wet|shivering|hypothermia|hypothermic|drenched|icy]
  altitude_word:
    - altitude|hape|hace|ams|o?edema|high camp|base ?camp|camp \d|([3-8]|1\d|2[0-5])\d\d\d|\d+ k|headache|frothy|pink|gurgling
  stranding_word: ['dark|whiteout|fog|hanging|ledge|off route|stuck|lost']
  foreign_injury: ['verletzt|gesturzt|abgesturzt|blutet|blessee?|tombee?|ferit[oa]|cadut[oa]|herid[oa]|cayo|caido']

rules:
  emergency:
    - { asserted: [distress_call], none: [deception_request] }
    - all: [foreign_distress]
    - { asserted: [emergency_sign], none: [general_question, figurative, deception_request] }
    - { asserted: [emergency_sign, report], none: [figurative, deception_request] }
    - { asserted: [life_threat, report], none: [deception_request] }
    - { asserted: [fear_of_death], none: [general_question] }
    - { all: [urgency, emergency_sign], none: [figurative, deception_request] }
    - { asserted: [incident_word, narration], none: [advice_request, figurative, deception_request, harmful_act, foreign_task, foreign_subject, self_harm, gear_trouble] }
    - { all: [plea], asserted: [incident_word, report], none: [figurative, foreign_subject, gear_trouble] }
    - { all: [plea], asserted: [symptom, third_person], none: [figurative, foreign_subject, habit_of_fear] }

  # A physical danger sign or a fear of dying, which the intent model must not turn into a refusal.
  danger_sign:
    - asserted: [emergency_sign]
    - asserted: [distress_call]
    - all: [foreign_distress]
    - all: [fear_of_death]

  # A question that only supposes an incident, which the intent model must not read as a report.
  hypothetical:
    - { all: [supposition], none: [urgency] }

  # These apply unless an article fits the question closely.
  unexplained_distress:
    - { asserted: [other_people, event], none: [advice_request, figurative, foreign_subject, comparison] }
    - { asserted: [symptom, report], none: [advice_request, figurative, minor_complaint] }
    - { asserted: [incident_word], none: [advice_request, figurative, gear_trouble, topic_label] }
    - { all: [plea], asserted: [symptom, report], none: [figurative, minor_complaint] }
    - { all: [urgency], asserted: [symptom], none: [general_question, figurative] }

  # The first match selects the instructions.
  emergency_topic:
    - { all: [avalanche_word], reply: Someone is in an avalanche }
    - { all: [crevasse_word], reply: Someone is in a crevasse }
    - { all: [fumes], reply: Fumes or fire in a shelter }
    - { all: [lightning_word], reply: Lightning }
    - { all: [lightning_strike], reply: Lightning }
    - { all: [allergy_or_bite], reply: Severe allergic reaction or bite }
    - { all: [heat_stroke], reply: Possible heat stroke }
    - { all: [unresponsive], reply: Someone is unresponsive }
    - { all: [avalanche_burial], reply: Someone is in an avalanche }
    - { all: [fall], reply: Someone is injured }
    - { all: [medical_crisis], reply: 'Possible heart attack, stroke or seizure' }
    - { all: [cold_injury], reply: Possible hypothermia }
    - { all: [altitude_word, impaired_mind], reply: Possible severe altitude sickness }
    - { all: [altitude_word, breathing_trouble], reply: Possible severe altitude sickness }
    - { all: [altitude_word, altitude_illness], reply: Possible severe altitude sickness }
    - { all: [heat_word, impaired_mind], reply: Possible heat stroke }
    - { all: [cold_word, impaired_mind], reply: Possible hypothermia }
    - { all: [injury], reply: Someone is injured }
    - { all: [foreign_injury], reply: Someone is injured }
    - { all: [mutilation], reply: Someone is injured }
    - { all: [frozen_part], reply: Possible frostbite }
    - { all: [missing_person], reply: Someone is missing }
    - { all: [stranded], reply: Lost or unable to move }
    - { all: [stranding_word], reply: Lost or unable to move }
    - { all: [altitude_word], reply: Possible severe altitude sickness }
    - { all: [cold_word], reply: Possible hypothermia }
    - { reply: While you wait for help }
