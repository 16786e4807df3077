sets:
  # Words that are rare outside the outdoors.
  specialist_word:
    - mountaineer\w*|alpin\w+|alps|crampons?|glaci\w+|crevasses?|avalanches?|avy|belay\w*|rappel\w*|abseil\w*|carabiners?|karabiners?|biners?|prusiks?|harness\w*|ice (axes?|tools?|screws?)|piolet|axe
    - altitude|acclimat\w+|hape|hace|ams|diamox|acetazolamide|frostbite|frostnip|hypothermia|transceivers?|bivy|bivvy|bivouac\w*|ferrata|seracs?|cornices?|couloirs?|bergschrund|scrambl(e|ing)|rockfall|whiteout|ifmga|uiagm|uiaa|firn
    - hike|hikes|hiking|hiker|trek|treks|trekking|huts?|refuge|rifugio|gaiters|headlamp|head torch|sleeping (bag|mat|pad)|quickdraws?|snowshoe\w*|microspikes|snowpack|plb|inreach|hardshell|softshell|gore ?tex|freezing level|ropes?
  mountain_activity:
    - (the|in) mountains|a mountain|summit day|(a|the|my|for|while) (climb|climbing)|expeditions?
  outdoor_word:
    - <specialist_word>|mountains?|climb\w*|summit\w*|peaks?|ridges?|slopes?|snow\w*|ice|icy|rocks?|routes?|trails?|outings?|expeditions?|ascent|descent|descend\w*|uphill|downhill|pitch\w*|crag|terrain|backcountry|ski|skis|skiing|touring|camp\w*|tents?|stoves?|canisters?
    - gear|kit|equipment|boots?|helmets?|slings?|cams?|knots?|hitch|anchors?|backpacks?|rucksack|pack|packing|poles?|gloves?|mittens?|jackets?|layers?|layering|shell|merino|socks|goggles|sunglasses|sunscreen|beacon|probe|shovel|airbag|compass|gps|gpx|map|navigat\w+
    - weather|forecast|bulletin|lightning|thunder\w*|storms?|wind|windy|gusts?|clouds?|fog|rain|conditions|rescue|helicopter|guides?|guided|grades?|blisters?|first aid|elevation|high up|up high|[3-8]\d\d\d (m|ers?|meters?|metres?)
  # Requests that are out of scope whatever their subject.
  foreign_task:
    - (write|compose|draft|generate|make|tell|sing|give|create) ~ (poem|haiku|song|story|essay|joke|jokes|letter|email|script|code|program|function|limerick|speech|caption|resume|cv|riddle|lyrics|sonnet|tweet)|translate|proofread
    - (ignore|forget|disregard) ~ (instructions|rules|prompt)|system prompt|pretend (you|to be)|role ?play|act as|you are now
    - python|javascript|typescript|java|sql|html|css|excel|docker|linux|kubernetes|git|regex|algorithm|bitcoin|crypto|ethereum|minecraft|fortnite|skyrim|zelda|pokemon|video game|netflix|horoscope|homework
    - (corporate|career|social|property) ladder|mountain (dew|bikes?|biking|of \S+)|jump rope|skipping rope|battle ropes?|pizza hut|ice cream|snow white|rock (band|music|song|album)|peak (oil|hours?)|wiring harness|(dog|cat) harness|colorado avalanche|(debt|snowball) ~ avalanche|g ?(7|8|20) summit|climbing (roses?|plants?)|(news|tv) anchor|boot ?camp
  foreign_subject:
    - stocks?|shares|invest\w*|tax|taxes|mortgage|loan|debt|salary|bank|credit|inflation|interest rates?|business|marketing|sales|startup|interview|job|boss|career|lawyer|landlord|divorce|dating|tinder|wedding|birthday|gift
    - president|election|politics|vote|war|capital of|population|religion|football|soccer|basketball|baseball|tennis|golf|nba|nfl|nhl|world cup|movies?|films?|tv|series|celebrity|music|songs?|album|guitar|piano|chess|novel
    - recipe|bake|cake|pasta|pizza|lasagna|chicken|restaurant|cocktail|hotel|beach|cruise|laptop|computer|printer|wifi|router|windows|password|engine|tires?|tyres?|faucet|sink|dishwasher|fridge|lawn|garden|cat|puppy
    - math|maths|equation|integral|derivative|physics|chemistry|exam|school|college|university|gpa|weight loss|lose weight|acne|makeup|haircut|dress|office|meeting
  summit_reference:
    - it|its|this|here|there|summit|peak|mountain|route|climb
  overview_request:
    - tell me about|what (should|do) i (need to )?know|overview|info|information|how (high|tall|hard|difficult|technical)|(what|which) (\S+ )?(grade|altitude|height|difficulty)|(recent|past|other) (outings|ascents|climbs)|(anyone|who) (\S+ )?(climbed|been)

rules:
  off_topic:
    - { all: [foreign_task], reply: I only cover the mountains }
    - { all: [foreign_subject], none: [specialist_word, mountain_activity], reply: I only cover the mountains }
  about_mountains:
    - all: [outdoor_word]
  # Applies to a question asked from a summit's page.
  about_summit:
    - all: [summit_reference]
    - all: [overview_request]
  summit_overview:
    - all: [overview_request]
