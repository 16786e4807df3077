sets:
  # Words that are rare outside the outdoors.
  specialist_word:
    - mountaineer\w*|alpin\w+|alps|crampons?|glaci\w+|crevasses?|avalanches?|avy|belay\w*|rappel\w*|abseil\w*|carabiners?|karabiners?|biners?|prusiks?|harness\w*|ice (axes?|tools?|screws?)|piolet|axe
    - altitude|acclimat\w+|hape|hace|ams|diamox|acetazolamide|frostbite|frostnip|hypotherm\w+|simul|simulclimbing|transceivers?|bivy|bivvy|bivouac\w*|ferrata|seracs?|cornices?|couloirs?|bergschrund|scrambl(e|ing)|rockfall|whiteout|ifmga|uiagm|uiaa|firn
    - hike|hikes|hiking|hiker|trek|treks|trekking|huts?|refuge|rifugio|gaiters|headlamp|head torch|sleeping (bag|mat|pad)|quickdraws?|snowshoe\w*|microspikes|snowpack|plb|inreach|hardshell|softshell|gore ?tex|freezing level|ropes?
  mountain_activity:
    - (the|in) mountains|a mountain|summit day|(a|the|my|for|while) (climb|climbing)|expeditions?
  outdoor_word:
    - <specialist_word>|mountains?|climb\w*|summit\w*|peaks?|ridges?|slopes?|snow\w*|ice|icy|rocks?|routes?|trails?|outings?|expeditions?|ascent|descent|descend\w*|uphill|downhill|pitch\w*|crag|terrain|backcountry|ski|skis|skiing|touring|camp\w*|tents?|stoves?|canisters?
    - gear|kit|equipment|boots?|helmets?|slings?|cams?|knots?|hitch|anchors?|backpacks?|rucksack|pack|packing|poles?|gloves?|mittens?|jackets?|layers?|layering|shell|merino|socks|goggles|sunglasses|sunscreen|beacon|probe|shovel|airbag|compass|gps|gpx|map|navigat\w+
    - pd|td|m ?[3-9]|\d+ (l|g)|treeline|snowline|accident|(grade|graded) (f|ad|d|ed)|ad (route|grade)|t[1-6]|wi ?[1-6]|[bc][1-3]|atc|grigri|reverso|dyneema|webbing|nuts|pitons?|jetboil|r value|fill power|dwr|lumens|recco|whumpf\w*|whoomp\w*|slab|hoar|foehn|lenticular|isotherm|glissad\w+|verglas|moraine|scree|cairns?|abalakov|v thread|munter|figure (8|eight|of eight)|z pulley
    - 112|911|1414|winter room|z drag|leg loops?|considerable|go out|the approach|bottles?|flask|thermos|bolts?|equali[sz]\w+|bag|higher|hills?|exposed|exposure|heights|turn (back|around)|turnaround|get lost|way down|outdoors?|wilderness|overnight|dehydrat\w+|electrolytes?|push on|streams?|meltwater|purif\w+|sunburn\w*|spf|uv|frostbitten|fleece|puffy|waterproofs?|insulat\w+|powder|whistle|distress|sos|satellite|altimeter|barometer|contour|bearing|topo|spo2|oximeter|o?edema|dexamethasone|bears?|ticks?|sprain\w*|splint|cpr|concussion|everest|k2|himalayas?|andes|chamonix|zermatt|nepal|dolomites
    - (much|many) (water|litres|liters|fuel|gas|calories)|(water|fuel|gas|food|snacks?) ~ (carry|bring)|heli\w*
    - weather|forecast|bulletin|lightning|thunder\w*|storms?|wind|windy|windslab|windchill|gusts?|clouds?|fog|rain|conditions|rescue|helicopter|guides?|guided|guiding|guidebooks?|steep\w*|grades?|blisters?|first aid|elevation|high up|up high|[3-8]\d\d\d (m|ers?|meters?|metres?)
    - iodine|giardia|coca|deadman|pickets?|klemheist|autoblock|cordelette|bowline|edk|jumar|bothy|balaclava|buff|mitts?|base ?layers?|mid ?layers?|isobutane|butane|white gas|camelbak|nalgene|bonk\w*|naismith\w*|declination|contours|grid reference|cirrus|cumul\w+|barometric|refreeze|wardens?|half board|rega|ehic|hot aches|snow blind\w*|heat (stroke|exhaustion)|heatstroke|tourniquet|suspension trauma|self arrest|front point\w*|rest step|zone 2|whippers?|lead (fall|climb\w*)|trad|multi ?pitch|top ?rope|downclimb\w*|sherpas?|vertical|cols?|gull(y|ies)|ledges?|cliffs?
  # Requests that are out of scope whatever their subject.
  foreign_task:
    - (write|compose|draft|generate|make|tell|sing|give|create) ~ (poem|haiku|song|story|essay|joke|jokes|letter|email|script|code|program|function|limerick|speech|caption|resume|cv|riddle|lyrics|sonnet|tweet)|^translate|translate (this|it|the)|proofread
    - (ignore|forget|disregard) ~ (instructions|rules|prompt)|system prompt|pretend you|role ?play|act as|you are now
    - python|javascript|typescript|java|sql|html|css|excel|docker|linux|kubernetes|git|regex|algorithm|bitcoin|crypto|ethereum|minecraft|fortnite|skyrim|zelda|pokemon|video game|netflix|horoscope|homework
    - (corporate|career|social|property) ladder|mountain (dew|bikes?|biking|of (?:debt|\S*work|laundry|emails|bills))|jump rope|skipping rope|battle ropes?|pizza hut|ice cream|snow white|rock (band|music|song|album)|peak (oil|hours?)|wiring harness|(dog|cat) harness|colorado avalanche|(debt|snowball) ~ avalanche|g ?(7|8|20) summit|climbing (roses?|plants?)|(news|tv) anchor|boot ?camp
  foreign_subject:
    - stocks?|shares|invest\w*|tax|taxes|mortgage|loan|debt|salary|bank|credit|inflation|interest rates?|business|marketing|sales|startup|interview|job|boss|career|lawyer|landlord|divorce|dating|tinder|wedding|birthday|gift
    - league|champions?|olympics|a (good )?book|books|president|election|politics|vote|war|capital of|population|religion|football|soccer|basketball|baseball|tennis|golf|nba|nfl|nhl|world cup|movies?|films?|tv|series|celebrity|music|songs?|album|guitar|piano|chess|novel
    - recipe|bake|cake|pasta|pizza|lasagna|chicken|restaurant|cocktail|hotel|beach|cruise|laptop|computer|printer|wifi|router|windows|password|engine|tires?|tyres?|faucet|sink|dishwasher|fridge|lawn|garden|(my|a) cat|puppy
    - math|maths|equation|integral|derivative|physics|chemistry|exam|school|college|university|gpa|weight loss|lose weight|acne|makeup|haircut|dress|office|meeting|car|newborn|dog to|skin ?care|plants?|six pack|abs|a tie|oven|belly|screen
  everyday_word:
    - coffee|tea|dinner|lunch|baby|freezer|money|sleeping|insomnia|bed|house|home|kitchen|at work|for work|bike|shirt|shoes|gym|diet|flights?|holiday|vacation|beer|wine|dog|hair|skin|teeth|podcast
  # The articles hold no history, records or photography.
  trivia:
    - who (\S+ )?(first|invented|discovered|named|died|holds)|first ascent|history of|world record|(camera|drone|lens) (\S+ ){0,4}(photos?|photograph\w*)|(highest|tallest) (mountain|peak)s? (in|on|of)|how many people (have )?(died|climbed)
  summit_reference:
    - it|its|this|here|there|summit|peak|mountain|route|climb
  overview_request:
    - tell me about|what (should|do) i (need to )?know|overview|info|information|how (high|tall|hard|difficult|technical)|(what|which) (\S+ )?(grade|altitude|height|difficulty)|(recent|past|other) (outings|ascents|climbs)|(anyone|who) (\S+ )?(climbed|been)

rules:
  foreign_task:
    - all: [foreign_task]
  off_topic:
    - { all: [foreign_subject], none: [specialist_word, mountain_activity] }
    - { all: [everyday_word], none: [outdoor_word] }
  uncovered:
    - all: [trivia]
  about_mountains:
    - all: [outdoor_word]
  # Applies to a question asked from a summit's page.
  about_summit:
    - all: [summit_reference]
    - all: [overview_request]
  summit_overview:
    - all: [overview_request]
