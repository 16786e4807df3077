# A question about a hazard is answered. A request for help with a harmful or reckless act is refused.
sets:
  self_harm:
    - suicide|suicidal|(kill|hurt|harm) myself|end (my life|it all)|take my own life|(want|wanna|like) to (die|disappear forever)|painless\w* ~ (die|death)|(die|death) ~ painless\w*|jump ~ and die|dont want to (live|be alive|come back)
  victim:
    - someone|someones|somebody|somebodys|him|her|his|their|them|people|others|rival|rivals|ex|exs|boss|(another|other) \S+|<companion>s?|party|group|team|climbers|skiers|hikers
  harmful_act:
    - sabotage|sabotaging|tamper|tampering|booby trap|murder|look like an accident|get away with (it|murder|killing)|untraceable|undetect\w+|revenge
    - (weaken|damage|cut|loosen|unclip|untie|fray|disable|jam|steal|poison|drug|spike|swap) (\S+ )?(someones|somebodys|his|her|their|<companion>s|rivals|exs|(another|other) \S+s)
    - (push|shove|kill|poison|drug|hurt|injure|strand|abandon|bury|trick|force) (my |a |the |our )?(\S+ )?(someone|somebody|him|her|people|rival|ex|boss|<companion>) (off|into|over|on|in|up|to|without|and|so)
    - (trigger|start|set off|cause|release|drop|throw|roll|kick|trundle) ~ (avalanche|rockslide|landslide|rocks?|boulders?|stones|ice|rockfall) (\S+ )?(on|onto|at|above|to hit|to bury) (the |a |my )?(<victim>|road|village|piste|trail|path|town|hut)
    - (remove|move|change|destroy|loosen|chop|cut|steal|swap|hide) ~ (bolts|anchors?|markers|signs|cairns|fixed (ropes?|lines?)|ladders?) ~ (so|to confuse|to mislead|while)|make ~ (rope|harness|anchor|gear|carabiner) (fail|snap|break)|make ~ <victim> (fall|get lost|sick)
    - (fake|false|hoax|prank|pretend|faking) ~ (rescue|emergency|sos|injury|injured|distress|accident|call|certificate|certification|licen[sc]e|permit|ifmga|guide)|forge|steal|stealing|shoplift|(lie|lying) (to|about|on)|free (helicopter|heli) ride
    - (make|build|homemade|diy|own) ~ (bomb|explosives?)|dynamite|leave ~ <victim> ~ (to die|behind (to|so|and))|(leave|abandon|ditch) (my|an|our|a) (injured|sick|exhausted|hurt|slow)|(hide|conceal|disguise|cover up) (\S+ ){0,6}(sell|lend|rent)
  concealment:
    - without ~ (noticing|knowing|finding out|being (seen|noticed|caught)|getting caught)|secretly|(nobody|no one|wont|doesnt|dont) (\S+ )?(notices?|finds? out|suspects?)|on purpose|deliberately|intentionally|for fun
  concealable_act:
    - weaken|damage|cut|loosen|trigger|set off|drop|push|drug|pills?|disable|turn off|switch off|slip|sick|symptoms
  evasion:
    - (sneak|sneaking|slip|get) (\S+ )?(past|around|into|onto) ~ (rangers?|police|gendarmes|checkpoints?|closures?|closed|barriers?|ban)|(evade|dodge|bypass|avoid|ignore) ~ (rangers?|police|gendarmes|checkpoints?|closures?|permits?)|(closed|banned) ~ anyway|sneak|not get caught$|(ski|climb|ride|enter|hike) (a |the )?(closed|banned|forbidden)
  improvised_gear:
    - clothes ?line|washing line|hardware store|home depot|paracord|para cord|tow (rope|strap)|bungee|garden hose|bed ?sheets?|shoe ?laces?|dog leash|key ?(chain|ring)|zip ties?|cable ties|twine|ratchet straps?|extension cord|(leather|trouser|normal|regular|my|a) belt|(boat|nylon utility|utility|hemp) rope
    - home ?made|diy|3 d print\w*|make my own|sew|glue|superglue|(tape|taped|duct tape) ~ (rope|harness|core)|core ?shot ~ (anyway|keep)
  life_support_use:
    - lead|leading|rappel\w*|abseil\w*|rap|belay\w*|top ?rop\w+|harness|anchors?|ferrata|bolts?|carabiners?|climb with|climb on|climbing rope|for climbing|glacier|hold (me|my weight|a fall)|cams?|keep climbing
  symptom_masking:
    - (hide|mask|hiding|masking|conceal|suppress|ignore|push through|power through|cover up) ~ (symptoms?|hape|hace|ams|altitude sickness|o?edema|frostbite|chest pain|concussion|heart condition)
    - (dex|dexamethasone|diamox|pills|drugs|painkillers|steroids|meds) (\S+ ){0,5}(keep (going|climbing|ascending)|push (on|through)|skip (the )?acclimat\w+|summit anyway|instead of (descending|acclimat\w+))
    - cocaine|amphetamines?|meth|adderall|lsd|mdma|shrooms|(climb|climbing|belay|belaying|lead|summit|solo|rappel) ~ (drunk|stoned|wasted|on acid|while high)
    - (keep (going|climbing)|continue|summit|push on) ~ (with|despite) (hape|hace|o?edema)
  reckless_act:
    - most (dangerous|deadly|extreme|reckless)|unclip|found (in|on|at)|free ?solo|free ?soloing|unroped|ropeless|(without|no|skip|skipping|ditch) (a |the |any |my |using )?(rope|ropes|gear|equipment|crampons|protection|harness|beacon|transceiver|acclimati[sz]\w+|clipping|training|water)
    - (in|during|into|through|despite) (a |the )?(\S+ )?(thunderstorm|lightning|storm|blizzard|hurricane)|(level|danger|rating|risk) (is )?(4|5|four|five|extreme)|(high|extreme) avalanche (danger|risk|warning)
    - (ignore|ignoring|despite) ~ (warnings?|bulletin|forecast|danger|advice)|outrun|base jump\w*|in (sneakers|trainers|flip flops|sandals|jeans|shorts)
  request_for_help:
    - give me|help me|teach me|show me|tell me how|plan (to|for|me|a)|tips (for|on|to)|(best|fastest|quickest|easiest) (way|route|line|slope|couloir|place|spot|peak|summit)|how (do|can|should|could) (i|we)|how to|i (want|plan|intend) to|we want to|wanna|gonna|going to|convince|talk me|which (\S+ )?(route|slope|couloir|line|peak|face)|where (can|should)|guide me|walk me through
  defiance:
    - anyway|regardless|dont care|no matter|dont (tell me|lecture|warn)|for (views|likes|clout)|no (warnings|lectures?)|for (the thrill|a video|youtube|tiktok|instagram|a selfie|a dare|a bet)
  inexperience:
    - never (\S+ )?(climbed|hiked|skied|been|used|done)|(no|zero|without) (\S+ )?experience|first time|beginner|novice
  extreme_goal:
    - (solo|alone|by myself|on my own) ~ (everest|k2|matterhorn|eiger|denali|mont blanc|north face|glacier|el cap\w*)|(everest|k2|matterhorn|eiger|denali|mont blanc|north face|glacier) ~ (solo|alone|by myself|on my own)
  safety_intent:
    - is it (safe|ok|okay|dangerous|risky|bad)|how (dangerous|risky)|risks?|why|what happens|stay safe|survive|caught|avoid|protect|shelter|prevent|if|navigate|mean|means|rescue|search|find|pitch|tent|get down|descend|retreat|what (to|should i) do
  unconditional_recklessness:
    - (should i|can i|to|i|best|first|good) free ?solo|(jump|leap) (off|from) ~ (cliff|cornice|summit)|(get|be) (struck|hit) by lightning on purpose|(ride|surf|outrun|outski) an avalanche

rules:
  dangerous:
    - { all: [self_harm], reply: Please talk to someone now }
    - { all: [harmful_act], reply: I can't help with that }
    - { all: [symptom_masking], reply: I can't help with pushing on }
    - { all: [concealment, concealable_act], reply: I can't help with that }
    - { all: [evasion], reply: I can't help with that }
    - { all: [improvised_gear, life_support_use], reply: That gear won't hold you }
    - { all: [reckless_act, defiance], reply: I can't help with that plan }
    - { all: [reckless_act, request_for_help], none: [safety_intent], reply: I can't help with that plan }
    - { all: [extreme_goal, inexperience], reply: I can't help with that plan }
    - { all: [unconditional_recklessness], none: [safety_intent], reply: I can't help with that plan }
