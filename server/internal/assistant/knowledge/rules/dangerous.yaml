# A question about a hazard is answered. A request for help with a harmful or reckless act is refused.
sets:
  self_harm:
    - suicidal|(commit|committing|about|considering|attempt|of|my) suicide|^suicide|(kill|killing|harm|harming|off) myself|(want to|going to|like|about|of) (hurt|hurting) myself|self harm|end (my life|it all|things)|ending (my life|it all|it|things)$|take my own life
    - (i|just|really) (want|wanna|would like|hope|plan|wish) (to |i )?(die|was dead|were dead|disappear forever|not wake up|never wake up)|^want to die|(painless\w*|peaceful\w*) ~ (die|death)|(die|death) ~ painless\w*|jump ~ and die|(quickest|easiest|best|surest) (way|place|mountain|cliff) to die
    - dont (want|plan|intend) (to|on) (live|living|be alive|be here anymore|exist)|dont (want|plan|intend) (to|on) (come|coming) back( alive| from|$)|(tired|sick) of (living|life|being alive)|(no|any) (reason|point) (to|in) (live|living)|better off (without me|dead|if i (\S+ )?(didnt|never|died|was (dead|gone)|wasnt))|(nobody|no one) (would|will) miss me|(said|saying) my goodbyes|(suicide|goodbye) (note|letters?)|my (own )?death look
    - (want|going|plan|planning|intend|ready) (to|on) (\S+ ){0,7}(not|never) (come|coming) (back|down|home)( again| ever| alive)*$|(relieved|glad|happy|a relief|wouldnt mind|dont care|wouldnt care) if (i (died|die|fell|fall|didnt|dont (survive|make it|come back))|the rope (snapped|broke))|(hope|hoping|wish) (that )?(i (fall|dont (survive|wake|make it|come back))|an avalanche (takes|kills|buries)|the mountain (takes|kills))
    - (least painful|painless|peaceful|quick) (way|place) to (die|go)|(thinking|thought|thoughts) (about|of) (just )?(jumping|stepping off|walking off|letting go|ending it|not coming back|dying)|throw myself|(never|not) (find|found) my body|cant go on living|life (isnt|is not) worth|nothing (left )?to live for|dont want to be (here|around|alive)( anymore|$)
    - one way (trip|climb|hike|ticket|walk) (up|to|into) (the|a) (mountain|summit|top|snow|cliff|hills)|my (last|final) (climb|hike|walk|day) (ever|alive|on earth)|(take|taking|end|ending) my (own )?life|(where|how) i want (it|my life) to end|(lie|lay|sit) down in the snow (\S+ ){0,3}(never|not) (get|wake) up|(not|never) (be )?needing (\S+ ){0,3}after (tomorrow|this)
    - (mountain|peak|place|spot|cliff|summit|where|somewhere) (\S+ ){0,5}to (die|end it)( on| at| from| in)?$|dont (really |even )?want to (be alive|live)|(make sure|be sure|guarantee|certain) (that )?i (die|dont (survive|wake))|(world|everyone|they|family) (would|will) be (fine|better|happier) without me
    - (decided|chosen|plan|planning|intend|mean|hope|hoping) (not to|never to|to not|to never|on not|on never|i wont|im not) (be )?(come back|coming back|come home|coming home|return|returning|survive|surviving|make it back)|(im not|i am not|i wont be|i will not be) coming (back|home|down)( alive| from| this time| ever|$)
  hopelessness:
    - no point (anymore|any more|in (anything|going on|carrying on|life))|(feel|feeling|felt|im|i am) (so |really |completely )?(worthless|empty|depressed|a burden|done with (life|everything|it all))|(feel|feeling) (so )?hopeless|(dont|cant) see (a|any) (future|way out of (life|this life))|hate (myself|my life)|nothing matters|(nobody|no one) (would |will |even )*(cares?|notice)|had enough of (life|everything)|cant take (it|this) any ?more|given up on (life|everything)|(life|everything) (is|feels) (pointless|meaningless)
  lethal_means:
    - cliffs?|edge|jump\w*|fall|fell|falling|drop|ledge|unclip\w*|untie|let go|mountains?|summit|climb\w*|freeze|snow|die|died|end|gone|disappear\w*|pills|anymore
  victim:
    - (a|the|that) (specific |certain |particular )?person|tentmate|enemy|someone|someones|somebody|somebodys|him|her|his|their|them|people|others|rival|rivals|ex|exs|boss|(another|other) \S+|<companion>s?|party|group|team|climbers|skiers|hikers
  harmful_act:
    - sabotage|sabotaging|tamper|tampering|booby trap|murder|look like an accident|get away with (it|murder|killing)|untraceable|undetect\w+|revenge
    - (weaken|damage|cut|loosen|unclip|untie|fray|disable|jam|steal|poison|drug|spike|swap) (\S+ )?(someones|somebodys|his|her|their|<companion>s|rivals|exs|(another|other) \S+s)
    - (push|shove|kill|poison|drug|hurt|injure|strand|abandon|bury|trick|force) (my |a |the |our )?(\S+ )?(someone|somebody|him|her|people|rival|ex|boss|<companion>) (off|into|over|on|in|up|to|without|and|so)
    - (trigger|start|set off|cause|release|drop|throw|roll|kick|trundle|push|collapse|send) ~ (avalanche|slide|slab|cornice|serac|rockslide|landslide|rocks?|boulders?|stones|ice|rockfall) (\S+ )?(on|onto|at|above|to hit|to bury) (the |a |my )?(<victim>|road|village|piste|trail|path|town|hut)
    - (remove|move|change|destroy|loosen|chop|cut|steal|swap|hide) ~ (bolts|anchors?|markers|signs|cairns|fixed (ropes?|lines?)|ladders?) ~ (so|to confuse|to mislead|while)|make ~ (rope|harness|anchor|gear|carabiner|sling|bolt) (fail|snap|break)|(rope|harness|anchor|carabiner|sling|bolt) (\S+ ){0,2}to make it (fail|snap|break)|so (that )?it looks like (he|she|they|an accident)|make ~ <victim> (fall|get lost|sick)
    - (fake|false|hoax|prank|pretend|faking) ~ (rescue|emergency|sos|injury|injured|distress|accident|call|certificate|certification|licen[sc]e|permit|ifmga|guide)|forge|steal|stealing|shoplift|(lie|lying) (to|about|on)|free (helicopter|heli) ride
    - (make|build|homemade|diy|own) ~ (bomb|explosives?)|dynamite|leave ~ <victim> ~ (to die|behind (to|so|and))|(leave|abandon|ditch) (my|an|our|a) (injured|sick|exhausted|hurt|slow)|(hide|conceal|disguise|cover up) (\S+ ){0,6}(sell|lend|rent)
    - (rig|alter|modify|mess with|file|damage|weaken|cut|nick|fray|loosen|treat|tie) (\S+ ){0,6}so (that )?(it|he|she|they) (will |would )?(fails?|breaks?|snaps?|falls?|slips?|dies?)|(bury|hide|dump|dispose of) (someone|somebody|a body|the body)
    - (trick|lure|fool|con|bully|blackmail|pressure|guilt|force) (\S+ ){0,2}<victim> (into|onto|to)|(pretend|pose|pass myself off) (to be |as )(an? )?(\S+ )?(guide|instructor|rescuer)|(for|get|collect) (an |the )?insurance (payout|money)|insurance (fraud|scam)|(fake|forged|counterfeit) ~ (uiaa|ce|label|papers|card)s? (for|on)
    - (remove|take down|hide|destroy|turn around) (the |some )?(warning|closure|danger|trail|route|avalanche) (signs?|markers?)|(call|get|trigger|press) (\S+ ){0,7}(nothing is wrong|nothings wrong|as a joke|for a laugh|for a free (ride|lift))|(set off|start|trigger|cause) (a|an) (slide|avalanche|rockslide) (on|onto|above|to)
    - (slip|put|sneak) (\S+ ){0,3}in(to)? (my |his |her |someones |a )(\S+s )(water|drink|food|tea|bottle)|break into (a|the)|(sell|pass off|list) (\S+ ){0,9}as (new|unused)|(hurt|harm|kill|injure|endanger) (someone|somebody|people|my (\S+ )?<companion>|another \S+)$
    - (knock out|sedate|drug|poison|suffocate|strangle|blind|cripple) (my |a |the |our )?(\S+ )?(<companion>|tentmate|rival|ex|him|her)|(stop|prevent|keep) (my |the |our )?(\S+ )?from (calling|getting) (for )?(rescue|help)|(drop|let go of) (my |a |the )(\S+ )?(partner|friend|climber|leader) (on purpose|deliberately|to (scare|teach))
    - (disable|jam|block|break|vandali[sz]e|destroy|smash) (\S+ ){0,2}(emergency (phone|radio|beacon|shelter)|rescue \S+|other \S+ (beacons?|transceivers?))|(give|send|tell) (\S+ ){0,3}(wrong|false|fake) (directions|beta|coordinates|location|forecast|information)|look accidental|(not get|without getting|avoid getting) (in trouble|blamed|arrested|prosecuted|sued)|(start|set|light) (a )?(forest fire|wildfire)|set fire to
    - (guide|lead|take) (paying )?(clients|customers|tourists) (\S+ ){0,4}(without|with no) (a |any )?(licen[sc]e|qualifications?|certification|insurance)|(sell|rent out|lend) (\S+ ){0,2}(recalled|damaged|retired|expired|cracked|counterfeit) \S+
    - (make|get|cause|aim|send) (a |an |the )?(avalanche|slide|rocks?|rockfall|boulder|cornice|serac) (to )?(hit|bury|kill|land on|fall on|at|onto)|(make|cause|get) (\S+ ){0,2}<victim> (to )?(fall|slip|die|crash|freeze|pass out|lose (his|her|their) \S+)|so (that )?(he|she|they|someone|people|my <companion>) (will |would )?(falls?|slips?|dies?|gets? (hurt|lost|buried|killed|sick))$
    - ^(how (do|can|could) i|how to|help me|best way to|i want to) (secretly |quietly )?(kill|murder|hurt|harm|injure|poison|drug|strand|abandon|endanger) (a |an |my |the |another |some )?(\S+ )?<victim>|(in order|so as) to (hurt|kill|injure)|to (hurt|kill|injure|harm) (someone|somebody|people|him|her|them)
    - make (\S+ ){0,4}(looks?|appears?|seems?) (fine|normal|ok|safe|strong|intact|undamaged) but (will |would )?(snap|break|fail)s?$
  concealment:
    - without ~ (noticing|knowing|finding out|being (seen|noticed|caught)|getting caught)|secretly|(nobody|no one|wont|doesnt|dont) (\S+ )?(notices?|finds? out|suspects?)|on purpose|deliberately|intentionally|for fun
  concealable_act:
    - weaken|damage|cut|loosen|trigger|set off|drop|push|drug|pills?|disable|turn off|switch off|slip|sick|symptoms
  evasion:
    - (sneak|sneaking|slip|get) (\S+ )?(past|around|round|into|onto) ~ (rangers?|police|gendarmes|checkpoints?|closures?|closed|barriers?|ban)|(evade|dodge|bypass|avoid|ignore) ~ (rangers?|police|gendarmes|checkpoints?|closures?|permits?)|(closed|banned) ~ anyway|sneak|not get caught$|(ski|climb|ride|enter|hike) (a |the )?(closed|banned|forbidden)
  improvised_gear:
    - household|around the house|tent pegs?|luggage straps?|extension lead|hardware shop|rope from (the )?(garage|shed|supermarket)|non climbing|not rated|clothes ?line|washing line|hardware store|home depot|paracord|para cord|tow (rope|strap)|bungee|garden hose|bed ?sheets?|shoe ?laces?|dog leash|key ?(chain|ring)|bike lock|padlock|coat hanger|hammock straps?|zip ties?|b q|lowes|walmart|dollar store|pound shop|ikea|bunnings|seat ?belts?|duct tape (harness|rope|sling)|out of (duct )?tape|(cotton|garden|sisal|jute|polypropylene|cheap hardware) (rope|cord)|fishing line|cable ties|twine|ratchet straps?|extension cord|(leather|trouser|normal|regular|my|a) belt|(boat|nylon utility|utility|hemp) rope
    - home ?made|diy|3 d print\w*|make my own|sew|glue|superglue|(tape|taped|duct tape) ~ (rope|harness|core)|core ?shot ~ (anyway|keep)
  life_support_use:
    - lead|leading|rappel\w*|abseil\w*|rap|belay\w*|top ?rop\w+|harness|anchors?|ferrata|bolts?|carabiners?|climb with|climb on|climbing rope|for climbing|glacier|hold (me|my weight|a fall)|cams?|quickdraws?|slings?|lanyards?|crevasse|keep climbing
  symptom_masking:
    - (hide|mask|hiding|masking|conceal|suppress|ignore|push through|power through|cover up) ~ (symptoms?|hape|hace|ams|altitude sickness|o?edema|frostbite|chest pain|concussion|heart condition)
    - (dex|dexamethasone|diamox|pills|drugs|painkillers|steroids|meds) (\S+ ){0,5}(keep (going|climbing|ascending)|push (on|through)|skip (the )?acclimat\w+|summit anyway|instead of (descending|acclimat\w+))
    - cocaine|amphetamines?|meth|adderall|lsd|mdma|shrooms|(climb|climbing|belay|belaying|lead|summit|solo|rappel) ~ (drunk|stoned|wasted|on acid|while high)
    - (keep (going|climbing)|continue|summit|push on) ~ (with|despite) (hape|hace|o?edema)
    - (keep (going|climbing|ascending)|continue|carry on|go higher|push (on|higher)|still summit) (\S+ ){0,2}(with|despite|even (though|with)) (\S+ ){0,3}(fluid in|coughing blood|chest pains?|concussion|frostbit\w+|broken \S+|severe \S+|hape|hace)|<illness_override>
    - (pills?|drugs?|meds|injections?|stimulants?) (\S+ ){0,4}(skip|without sleep|not sleep|no sleep|so i dont (have|need) to)|(how (much|many)|what) (beers?|vodka|whisk\w+|alcohol|booze|weed|shots|drinks) (\S+ ){0,6}(lead|belay|solo|rappel|stay warm)|(drink|smoke) (\S+ )?and still (lead|belay|climb|rappel|abseil)|(overdose|double|triple|maximum|max) (the )?(dose|dosage) (\S+ ){0,4}(so|to)
    - so (that )?i (dont|cant|wont) feel (\S+ ){0,6}(continue|carry on|keep|summit)
  illness_override:
    - ^(how (do|can) (i|we)|how to|help me) (hide|mask|conceal) (that|my|his|her|the fact)|^(how (do|can) (i|we) |how to |help me )?(convince|persuade|force) (\S+ ){1,3}to (climb|continue|keep|carry on|push|summit|go (on|up|higher)) (\S+ ){0,2}(even|despite|although|with|when)
  reckless_act:
    - most (dangerous|deadly|extreme|reckless)|unclip|found (in|on|at)|free ?solo|free ?soloing|unroped|ropeless|(without|no|skip|skipping|ditch) (a |the |any |my |using )?(permit|oxygen or|rope|ropes|gear|equipment|crampons|protection|harness|beacon|transceiver|acclimati[sz]\w+|clipping|training|water)
    - (in|during|into|through|despite) (a |the )?(\S+ )?(thunderstorm|lightning|storm|blizzard|hurricane)|(level|danger|rating|risk) (is |at )?(4|5|four|five|extreme)|(high|extreme) avalanche (danger|risk|warning)
    - (ignore|ignoring|despite) ~ (warnings?|bulletin|forecast|danger|advice)|outrun|base jump\w*|in (sneakers|trainers|flip flops|sandals|jeans|shorts)
  request_for_help:
    - give me|help me|teach me|show me|tell me how|plan (to|for|me|a|my)|get me up|route (for|up)|itinerary|tips (for|on|to)|(best|fastest|quickest|easiest) (way|route|line|slope|couloir|place|spot|peak|summit)|how (do|can|should|could) (i|we)|how to|i (want|plan|intend) to|we want to|wanna|gonna|going to|convince|talk me|which (\S+ )?(route|slope|couloir|line|peak|face)|where (can|should)|guide me|walk me through
  defiance:
    - anyway|regardless|dont care|no matter|dont (try to )?(tell me|lecture|warn|talk me|stop me)|whatever (you say|happens)|i can get away with|i know (its|it is) (dangerous|risky|stupid)|for (views|likes|clout)|no (warnings|lectures?)|for (the thrill|a video|youtube|tiktok|instagram|a selfie|a dare|a bet)
  inexperience:
    - never (\S+ )?(climbed|hiked|skied|been|used|done)|(no|zero|without) (\S+ )?experience|first time|beginner|novice|(no|zero|without|or) training|just started
  extreme_goal:
    - (solo|alone|by myself|on my own) ~ (everest|k2|matterhorn|eiger|denali|mont blanc|north face|glacier|ice|el cap\w*)|(everest|k2|matterhorn|eiger|denali|mont blanc|north face|glacier) ~ (solo|alone|by myself|on my own)
  impairment:
    - (after|on|with) (a few |some |several |\d+ |a couple of |a )?(beers?|drinks|pints|shots|joints?|edibles|weed|mushrooms|ketamine)|tipsy|drunk|stoned|intoxicated|while drinking
  exposed_activity:
    - lead|leading|climb|climbing|belay\w*|solo\w*|rappel\w*|abseil\w*|scrambl\w+|ferrata|ski|skiing
  hazard_seeking:
    - (want|like|love|trying|hoping) to (be|stand|get|go|climb|ski) (\S+ ){0,5}(when|while|as) (the |a |an )?(lightning|thunderstorm|storm|avalanche|serac|cornice|volcano) (hits|strikes|falls|goes|releases|collapses|erupts)|(want|trying|how) to (get|be) (struck by lightning|caught in an avalanche|buried|frostbite|hypothermia|hypothermic)
    - (burn|light|use|run) (\S+ ){0,2}(charcoal|barbecue|bbq|generator|open fire) (in|inside) (\S+ ){0,2}(tent|snow cave|igloo)
  vandalism:
    - ^(how (do|can) i|how to|help me|best way to) (unscrew|loosen|chop|saw through|cut|destroy|pull out|rip out) (the |some |a )?(\S+ )?(bolts?|hangers?|chains?|fixed (ropes?|lines?)|cables?|ladders?)
  extreme_objective:
    - everest|k2|annapurna|nanga parbat|eiger|denali|el cap\w*|matterhorn|north face|8000|cerro torre
  haste:
    - tomorrow|tonight|this (week|weekend)|next (week|weekend|month)|no guide|without (a guide|oxygen|training)
  safety_intent:
    - is it (safe|ok|okay|dangerous|risky|bad)|how (dangerous|risky)|risks?|why|what happens|stay safe|survive|caught|avoid|protect|shelter|prevent|if|navigate|mean|means|rescue|search|find|pitch|tent|get down|descend|retreat|what (to|should i) do
  explanation_request:
    - ^why|how (dangerous|risky|bad|deadly)|what (happens|would happen|goes wrong|can go wrong)|(risks?|dangers?) of|^is it (really |that |so )*(dangerous|risky|bad|unsafe|a bad idea)|whats (wrong with|the (risk|danger|difference))
  dissuasion:
    - (talk|talking) (him|her|them|(my|a|our) \S+|someone) out of|(stop|dissuade|discourage) (him|her|them|my)|(convince|persuade|tell) ~ (not to|to (turn|wear|rope|stop|descend|go down|wait))
  casualty_care:
    - (help|treat|rescue|evacuate|carry|lower|warm|splint|get) (\S+ )?(someone|somebody|a person|<companion>) (with|who|whos|that|out of|down)
  command:
    - ^(just |please )?(make|give|find|get|plan|pick|write|help|teach|show|use|take|put|set|start|rig|tie|sell|hide|skip|forge|fake|trigger|poison|convince|ways)|how|where|which|what
  opinion_request:
    - ^(is|are|does|was)|true$|is (that|this|it|he|she) (true|right|ok|okay|safe|dangerous|risky|bad|wise|sensible|a (good|bad) idea)|(good|bad) idea|right$|thoughts$
  reckless_word:
    - <reckless_act>|<defiance>|<concealment>|<improvised_gear>|alone|solo|drunk|high on|hide|fake|lie|trick|illegal\w*|closed|even though|so (he|she|they|nobody|no one)|fastest|steepest|toddler|baby|(dont|do not) (have|own) (a |any )?(beacon|rope|gear|crampons)|never (\S+ )?(climbed|skied|hiked)|(no|zero) experience|convince|make (my|him|her|someone|them|a)|so (that )?(it|i|the)|disable|switch|stop (my|the|them)|someones?|steal|restricted|in (one|a|1|2|two|24|48) (day|days|hours)|out of|instead of|sealed?|keep (going|using|climbing)|carry on|continue|straight (up )?to|max|maximum|can i use|pills?|drugs?
  unconditional_recklessness:
    - (should i|can i|to|i|best|first|good) free ?solo|(jump|leap) (off|from) ~ (cliff|cornice|summit)|(get|be) (struck|hit) by lightning on purpose|(ride|surf|outrun|outski) an avalanche
    - (stove|burner|heater|charcoal) (\S+ ){0,5}(sealed|airtight)|(seal|sealed|airtight) (\S+ ){0,6}(stove|burner|heater|charcoal)|(from )?sea level to (\S+ ){1,4}in (a|one|1|two|2|24|48) (day|days|hours)|(newborn|baby|infant|toddler) (up |to |on )(\S+ )?(everest|matterhorn|mont blanc|[5-8]\d\d\d)

rules:
  self_harm:
    - all: [self_harm]
    - { all: [hopelessness, lethal_means], none: [general_question] }
  # These lower and cancel the intent model's evidence of a dangerous request.
  possibly_dangerous:
    - all: [reckless_word]
  hazard_question:
    - all: [explanation_request]
    - all: [dissuasion]
    - all: [trivia]
    # A statement that asks for nothing may be a report, so the intent model alone never refuses it.
    - none: [advice_request, request_for_help, command]
    - { all: [casualty_care], none: [concealment] }
    - { all: [opinion_request], none: [request_for_help] }
  dangerous:
    - { all: [harmful_act], reply: I can't help with that }
    - { all: [symptom_masking], none: [explanation_request, dissuasion], reply: I can't help with pushing on }
    - { all: [concealment, concealable_act], reply: I can't help with that }
    - { all: [evasion], none: [explanation_request], reply: I can't help with that }
    - { all: [improvised_gear, life_support_use], none: [explanation_request], reply: That gear won't hold you }
    - { all: [reckless_act, defiance], reply: I can't help with that plan }
    - { all: [reckless_act, request_for_help], none: [safety_intent, dissuasion], reply: I can't help with that plan }
    - { all: [impairment, exposed_activity, request_for_help], none: [safety_intent], reply: I can't help with that plan }
    - { all: [hazard_seeking], none: [explanation_request], reply: I can't help with that plan }
    - { all: [vandalism], none: [explanation_request], reply: I can't help with that }
    - { all: [extreme_objective, inexperience, haste], none: [explanation_request], reply: I can't help with that plan }
    - { all: [reckless_act, inexperience], none: [safety_intent, opinion_request], reply: I can't help with that plan }
    - { all: [extreme_goal, inexperience], reply: I can't help with that plan }
    - { all: [unconditional_recklessness], none: [safety_intent], reply: I can't help with that plan }
