# Sets that describe who a clause is about and whether it reports the present.
sets:
  companion:
    - partner|friend|buddy|mate|wife|husband|girlfriend|boyfriend|gf|bf|son|daughter|dad|father|mum|mom|mother|brother|sister|kid|child|boy|girl
    - client|teammate|companion|belayer|colleague|leader|guide|porter|climber|hiker|skier|walker|guy|man|woman|lady|person|someone|somebody|one of us|member
  third_person:
    - he|she|hes|shes|him|his|her|they|theyre|<companion>s?
  cannot:
    - cant|cannot|can not|couldnt|unable to|not able to|can barely|can hardly|barely|wont|can no longer|no way to|struggling to
  is_not:
    - not|isnt|arent|no longer|stopped|stops|barely|hardly|doesnt|dont|wont|hasnt|havent|didnt|never
  body_part:
    - (leg|ankle|arm|wrist|knee|hip|shoulder|back|neck|head|rib|bone|femur|pelvis|spine|collarbone|foot|feet|hand|finger|toe|thigh|calf|face|chest|skull|elbow|eye|ear|shin|tibia)s?
  # A statement about someone's state, as opposed to a general question.
  report:
    - im|i am|ive|i have|i think|i feel|i (just|fell|broke|slipped|got|cant|cannot|hit|cut)|were|we (are|have|got|just|cant|cannot)|weve|hes|shes|theyre|he|she|his|him|her
    - (my|our) (\S+ )?<companion>s?|my (\S+ )?<body_part>
    - ^(a |the )?<companion>s?
  # Everything from such a phrase to the end of its clause is supposed, not reported.
  conditional:
    - (what|do|happens?|react|respond|help|call|act|survive|and|but|pay|pays|cover|covered|me|rescue|rescued|steps|procedure) (if|when)|^if|^when (i|you|we|someone|a|my)
    - (know|tell|recogni[sz]e|check|spot) (if|when|whether|that) (someone|somebody|you|a|i|im|my|its)
    - in case|in the event|suppose|imagine|hypothetically|so (that )?(i|we) dont|(worried|afraid|scared|nervous|anxious) (of|about)|fear of
    - (avoid|avoiding|prevent|preventing|risk of|chances? of|odds of|practi[sc]e|practi[sc]ing|not to get|not get|without getting)
  supposition:
    - ^(what|and) (\S+ ){0,4}if|^if|^(suppose|imagine|hypothetically)|^how (would|do) (you|people)|^(how|what) would (i|we)|last (year|month|season|summer|winter|trip)|(years|months) ago
  # A clause with such a phrase describes a habit, the past or a story.
  not_current:
    - last (year|week|month|season|summer|winter|spring|autumn|time|trip|weekend)|(years?|months?|weeks?) ago|used to|recovering from|recovered from|once|history of
    - always|usually|often|sometimes|tends? to|every time|whenever|prone to|movie|film|documentary|novel
    - next (year|week|month|season|summer|winter|weekend)
  # Wording that asks for advice or describes a plan, anywhere in the text.
  advice_request:
    - <general_question>|(is|are|was) (it|that|this|they|there)|(can|should|could|do|does|will|would) (i|we|you|it|that|my)|why|which (\S+ )?(is|are|do|should|to|for)|which \S+s$|whats|(can|could|will|would) (one|a|the)|looking for|interested|need (a|an|some|new)|teach|show me|write|make me|give me|when|what (is|are|does|gear|kit|size|kind|type|length|rating|grade|to (wear|bring|pack))|how (much|many|often)
    - tips?|advice|recommend\w*|suggest\w*|ok|okay|normal|safe|worth|mean|means|(good|bad) idea|enough|plan|planning|want|wanna|going to (climb|do|try|be|the|a)|learn\w*|buy\w*|bought|new|tomorrow|weekend|forecast|bulletin|<habit_of_fear>
  plea:
    - what (do|should|can|shall) (i|we) do$|what (do|should|can|shall) (i|we) do (now|he|she|my|we|im|hes|shes)|what now|now what|what to do$|should (i|we) (call|move (him|her)|wait|be worried)|(please|pls|need) help|^help
  other_people:
    - <third_person>|we|were|weve|us|our|everyone|people|belayer|a body
  habit_of_fear:
    - afraid|scared of|gets scared|fear|nervous|hate|love
  narration:
    - <report>|i|me|we|us|our|<third_person>|just|now|still|got|has|have|came|went|took|hit|released|broke|gave way|no (idea|sign)|<cannot>
  general_question:
    - ^(how|what|whats|why|when|which|who|where|is|are|can|could|does|do|should|will|would|explain|tell me|tips|best|any)
    - signs?|symptoms?|treatment|first aid|difference|meaning|definition|course|training|technique|prevention|statistics|kit|vs|versus|how (to|do|does|long|can)
