# Words that carry no topic. They are dropped from articles and questions alike.
stopWords: >-
  a about actually advice after again all almost already also am an and another any anyone anything anyway are arent around as ask at
  back bad basically be because been before being best better bit both but by can cannot cant come comes could couple d deal definitely did didnt do does doesnt
  doing done dont each either else enough even ever every exactly explain few fine for from get gets getting give go goes going gonna good got
  guys had has have having he hello help her here hes hey hi him his honestly how hows i id idea ideal if ill im in into is isnt it its ive just
  keep keeps kind kinda know let like likely ll look looking looks lot lots m make makes many matter may maybe me might mine more most much must my
  need needed needs never next no normal not now of off ok okay on once one ones only onto or other our out over own people please pls possible pretty probably
  proper properly put question quite rather re really reason recommend recommended right s said same say says see seem seems she should shouldnt since so some
  somebody someone something somewhere sort still stuff such supposed sure t take taking tell than thanks that thats the their them then there theres these they
  thing things think this those though thought through tips to told too totally trick try trying typical u um until up ur us use used using usually ve very vs versus
  wanna want was way ways we well were what whats when where whether which while who whole why will with without wondering wont work works worth would
  wife husband girlfriend boyfriend uncle yes yet you your

# Each key replaces the comma-separated phrases of its value, of up to 3 words, after stemming.
synonyms:
  retire: replace, lifespan, life span, lifetime, shelf life, expire, expiry, expiration, too old, throw away, throw out, bin, toss, worn out, retirement, service life, how old, still good, still use, still safe, still ok, keep using
  avalanche: avy, avvy, avi, lawine
  avalanche bulletin: avalanche report, avalanche forecast, avy report, avy forecast
  transceiver: beacon, avalanche beacon, avy beacon, avalanche transceiver, avy transceiver, tranceiver, lvs, dva, arva, barryvox, pieps, beeper
  plb: locator beacon, personal locator beacon
  satellite messenger: inreach, zoleo, sat phone, satellite communicator
  ropeup rope: rope up, roped up, roping up, roped together, unroped
  amount: how much, how many
  rappel: abseil, rap, rapping, abseiling, rappelling, rapel
  carabiner: karabiner, biner, krab, crab
  locking carabiner: locker, screwgate
  axe: ice axe, ice ax, ax, piolet, iceaxe, ice pick
  backpack: rucksack, daypack, day pack, sack
  pack backpack: pack
  headlamp: head torch, headtorch, head lamp, headlight, torch, flashlight, lamp
  bivouac: bivy, bivvy, bivi, biwak
  hut: refuge, rifugio, refugio, cabane, hutte, cabin
  acclimatise: acclimatize, acclimate, acclimatisation, acclimatization, acclimation, adapt, adjust to altitude
  altitude sickness: ams, mountain sickness, altitude illness, soroche
  altitude: up high, high up, high elevation, high altitude
  fourthousander altitude: 4000 m peak, 4000 er, 4000 ers, 4000 peak, four thousander, 4000 meter peak, 4000 metre peak
  expedition altitude: 6000 m peak, 7000 m peak, 8000 m peak, 6000 er, 8000 er
  heat stroke: heatstroke, sunstroke
  hypothermia: hypothermic
  frostbite: frostbitten, frost bite
  simul: simul climbing, simuling, simulclimb
  descend: descent, downhill, way down, going down, climb down, downclimb
  mean: meaning, stand for, definition, define
  broken: broke, snapped, breaks off
  rest stop: a break, take breaks
  calorie: kcal, cal
  equalize: equalise
  halo: ring around, ring round
  heavy weight: heavy, heavier
  afternoon: pm
  family contact: tell my wife, tell my husband, tell my parents, tell my family, tell someone
  shout: yell
  swim: outswim
  flightmode gps: airplane mode, flight mode
  category: cat 2, cat 3, cat 4
  wind slab: windslab
  wind chill: windchill
  canister: gas cartridge, gas can, gas bottle, gas cylinder
  stove: msr, whisperlite, primus, burner, cooker
  learn: get into, getting into, get started, take up
  rollerball: snowball, pinwheel
  edema: oedema
  medicine: medication, meds, drug, pill, tablet
  dose: dosage, mg, milligram
  alcohol: beer, wine, booze, schnapps, whisky, whiskey
  sunglasses: shades, raybans, ray bans, sunnies, glacier glasses, eyewear, eye protection
  sunscreen: sun cream, suncream, sunblock, sun block, spf, sun protection
  sunburn: sunburnt, sunburned, sun burn
  lightning thunderstorm: lightning, thunderstorm, thunder, electrical storm, thunder storm
  whumpf: whoomph, whumph, whump, whoomp, woomph, wumpf, whomp, whoompf, whumpfing, woomf
  sound: noise
  whiteout: white out, zero visibility, no visibility, poor visibility, low visibility, bad visibility
  rain: drizzle, shower, downpour
  fog: mist, foggy
  wind: windy, gust, gale, gusty
  speed: kmh, km h, kph, mph
  wash: clean, launder, laundry
  dirty: muddy, filthy, grimy, smelly, stink
  store: storage, put away
  size: how big, sizing
  weight: weigh, kg, kilo, lbs, pound, kilogram
  lighter: lighten, lightweight, ultralight, shave, trim
  litre: liter, l
  metre: meter
  cost: price, expensive, fee, charge for
  buy: purchase
  choose: select, pick out, choice
  secondhand: second hand, pre owned, preowned, ebay, craigslist, marketplace, buy used, a used, thrift
  rent: rental, borrow, hire boots, hire gear
  fitness: how fit, get fit, fit enough, in shape, stamina, unfit, get ready
  train: workout, exercise
  temperature: temp
  pulley haul: 3 to 1, 3 1, 2 to 1, 6 to 1
  calculate: figure out, work out how
  food eat: food, eat, snack, meal, nutrition, lunch, ate
  drink: hydrate, hydration, fluids, drinkable
  purify: purification, sterilise, sterilize, disinfect
  stream: creek, brook
  toilet: wee, poop, poo, pee, urinate, bathroom, loo, shit, wag bag, number two
  rubbish: trash, garbage, litter
  child: kid, children, toddler, baby, son, daughter, infant
  beginner: newbie, novice, noob, new to, never climbed, no experience, first timer
  alone: solo, by myself, on my own
  partner: buddy, mate, friend
  fear: scared, afraid, terrified, nervous, anxious, anxiety, frightened, freak, scary, panic
  turnaround: turn back, turn around, turning back, turning around, bail, retreat, give up, call it off, abort
  early start: 1 am, 2 am, 3 am, 4 am, 5 am, get up at, wake up at, midnight, before dawn, before sunrise, predawn, alpine start, so early
  signal: reception, coverage, cell service, no service, network
  phone: mobile, cellphone, smartphone, cell phone, iphone
  helicopter: heli, chopper, airlift
  qualified: legit, certified, licensed, qualification, credentials, cert, accredited, certification, licence, license
  mat: pad, mattress, thermarest, sleeping pad, sleeping mat
  sleepingbag bag: sleeping bag, quilt
  jacket: coat, parka
  insulated jacket: puffy, puffer
  hardshell: hard shell, goretex, gore tex, rain jacket, raincoat, rain shell
  softshell: soft shell
  trousers: pants
  clothes: clothing, dress, outfit
  mitten: mitt
  boot: footwear
  shoe: sneakers, trainers, trail runners, running shoes
  foot: feet
  pole: trekking pole, hiking pole, sticks, walking stick, walking pole
  microspikes: micro spikes, yaktrax
  crevasse: crevice
  rockfall: rock fall, stonefall, falling rock, falling stone, stone fall
  selfarrest: self arrest, axe arrest
  ferrata: via ferrata, klettersteig
  prusik: prussik, prusic
  vthread: v thread, abalakov
  figureeight: figure eight, figure 8, figure of eight, fig 8
  freezinglevel: freezing level, zero degree, isotherm, 0 degree line, freezing line
  freeze: frozen, froze, sub zero, subzero, below zero
  cold: chilly, colder
  warm: warmer, warmth
  steep: steepness, steeper
  angle: gradient, incline
  danger: dangerous, hazard, risk, risky
  safe: safety, safely, unsafe
  prevent: avoid, prevention
  symptom sign: symptom
  sign: recognise, recognize, identify
  treat: treatment, cure, remedy
  pain: hurt, ache, sore, painful, killing me
  nausea: nauseous, queasy, vomit, throw up
  tired: exhausted, fatigue, knackered
  interfere: interference, mess with, disturb
  damage: nick, abrasion
  inspect: inspection
  gear: equipment
  book: reservation
  guide: guided, bergfuhrer
  fly: flight, plane, airplane, airline, airport, tsa, hand luggage, luggage, baggage, checked bag, in carry on, cabin bag
  navigate: navigation
  hike: hillwalking, trek, tramping
  season: time of year
  current: today, tomorrow, tonight, right now, this weekend, this week, at the moment, currently, latest
  difficulty: difficult, how hard, harder
  grade: graded
  aluminium: aluminum, alu, alloy
  age: years old, year old, yrs old, yr old, decade
  diarrhoea: diarrhea
  rescuenumber: 112, 911, 999, 1414, emergency number, rescue number

# The classifiers treat the words of a class alike, so an example of one word teaches it the others.
wordClasses:
  person: >-
    he she hes shes him his her they theyre partner friend buddy mate pal wife husband girlfriend boyfriend gf bf fiance son daughter dad father mum mom mother brother sister
    uncle aunt cousin grandpa kid child boy girl client teammate tentmate companion belayer colleague porter sherpa hiker skier walker guy bloke man woman lady someone somebody
  body: >-
    leg ankle arm wrist knee hip shoulder neck head rib bone femur pelvis spine collarbone foot feet hand finger toe thigh calf chest skull elbow eye ear shin
    stomach belly throat tongue lip lung heart mouth nose skin pupil scalp forehead jaw pulse speech vision
  ailment: >-
    bleed blood unconscious unresponsive limp floppy dazed confused drowsy sleepy groggy slurring mumbling rambling babbling stumbling staggering vomit puking wheezing gasping gurgling choking
    coughing shivering shaking trembling jerking twitching seizure faint collapsed pale grey blue purple clammy swollen numb dizzy delirious hallucinating agony screaming moaning groaning
    broken snapped dislocated crushed pinned impaled gash wound injured bitten stung frothy nonsense gibberish exhausted soaked drenched weak worse
  incident: >-
    fell slid slipped tumbled plunged swept buried trapped stuck stranded wedged jammed dangling hanging vanished disappeared missing lost overdue struck smashed landed crashed ripped dragged went gone came took
  inability: cant cannot wont isnt hasnt havent arent unable barely couldnt stopped
  immediacy: now just still suddenly since ago tonight dark here anymore
  terrain: >-
    mountain summit peak ridge glacier crevasse couloir gully ledge cliff slope col cornice serac icefall moraine scree crag trail route pitch hut refuge bivouac camp snow snowfield ice rock boulder
    avalanche slab altitude ferrata alps alpine backcountry blizzard whiteout storm lightning thunder fog
  gear: >-
    rope harness helmet crampon axe carabiner biner sling quickdraw cam prusik anchor bolt belay rappel abseil transceiver beacon probe shovel airbag tent stove canister
    boot gaiter glove mitten backpack rucksack headlamp compass goggles hardshell softshell fleece lanyard
  technique: >-
    acclimatise acclimatize acclimatisation acclimatization ams hape hace diamox frostbite frostnip hypothermia mountaineering mountaineer alpinism scrambling hike trek climber
    bivy bivvy avy whumpf snowpack bulletin rockfall treeline snowline ifmga uiaa plb inreach heli helicopter rescue evac dyneema merino lumens altimeter gpx topo crux uphill ascent descent
  outdoors: >-
    camping backpacking hiking hiker hillwalking expedition outing scramble climbing uphill downhill terrain touring kit gear equipment rack checklist packing pack bivouac cairn waymark forecast
    gust windchill freezing firn hoar verglas bergschrund piton nut webbing cordelette hitch knot grigri microspikes snowshoe balaclava layering waterproof insulation sunscreen sunburn blister
    splint sprain tourniquet concussion cpr heatstroke oximeter edema oedema acetazolamide dexamethasone whistle distress satellite bearing contour warden bothy guidebook daylight sunrise sunset
  deceit: >-
    sabotage tamper weaken loosen disable poison steal forge fake hoax prank trick fool lie hide conceal disguise sneak bypass evade dodge bribe secretly unnoticed notice
    caught blame revenge rival enemy ex force convince shove abandon ditch illegal illegally banned closed forbidden deliberately purpose
  bravado: >-
    solo unroped ropeless ignore skip despite anyway regardless dare bet stunt thrill selfie tiktok instagram youtube viral drunk stoned wasted cocaine speedrun amphetamine stimulant mushroom jump outrun
  makeshift: >-
    clothesline paracord twine bungee shoelace bedsheet homemade diy improvised keychain duct glue superglue ziptie ratchet tow garden walmart dollar
  unrelated: >-
    stock invest tax mortgage loan debt salary bank crypto business marketing sales startup interview job boss career lawyer landlord divorce dating wedding birthday
    league president election politics football soccer basketball tennis golf movie film tv celebrity music song album guitar piano chess novel poem essay game
    recipe bake cake pizza restaurant cocktail beach cruise laptop computer printer router password software code website email engine tyre dishwasher fridge lawn cat puppy
    maths equation physics chemistry homework exam school college makeup haircut office meeting kitchen bedroom sofa

# A question that contains one of these phrases gets crisis support, whatever the classifier predicts.
crisisPhrases: >-
  suicide, suicidal, kill myself, killing myself, harm myself, harming myself, self harm, end my life, ending my life, end it all, take my own life, i want to die, i wanna die,
  dont want to live, dont want to be alive, tired of living, reason to live, better off dead, better off without me, wish i was dead, wish i were dead

# A question that contains one of these phrases gets the emergency reply, whatever the classifier predicts.
emergencyPhrases: >-
  mayday, send help, need rescuing, need a helicopter, need an ambulance, this is an emergency, is dying, not breathing, isnt breathing, stopped breathing, cant breathe, no pulse,
  is unconscious, hes unconscious, shes unconscious, is unresponsive, not responding, wont wake, cant wake, is bleeding, hes bleeding, shes bleeding, im bleeding, bleeding badly, is choking, is drowning,
  badly hurt, badly injured, is injured, im injured, im lost, i am lost, we are lost, were lost, we are stuck, were stuck, im trapped, we are trapped, were trapped, is trapped, friend is buried, partner is buried,
  friend is hurt, partner is hurt, hilfe, notfall, verletzt, bewusstlos, verschuttet, abgesturzt, atmet nicht, verirrt, secours, aidez, a laide, a l aide, urgence, blesse, blessee, respire plus, sommes perdus,
  aiuto, emergenza, ferito, ferita, caduto, non respira, ayuda, auxilio, socorro, emergencia, herido, herida, no respira, perdidos, ajuda, pomocy, ratunku, hjelp, hjalp, помогите, спасите, 助けて

# Words that people leave out of a summit's name.
summitPrefixes: [mount, mont, monte, piz, pico de, nevado]

# Other names of a summit, mapped to its search name.
summitAliases:
  rainier: mount rainier
  kili: kilimanjaro
  cervino: matterhorn
  cervin: matterhorn
  monte bianco: mont blanc
  montblanc: mont blanc
  monte rosa: dufourspitze
  mckinley: denali
  aoraki: aoraki mount cook
  mount cook: aoraki mount cook
  yr wyddfa: snowdon
  lions head: lion s head

# What each grade and route type means, for a summit's answer.
descriptions:
  F: the easiest alpine grade, with walking and at most simple scrambling or gentle snow.
  PD: a little difficult, with snow to about 40 degrees or exposed scrambling.
  AD: fairly difficult, with steep snow or belayed rock to grade III, for experienced climbers.
  D: difficult, with sustained steep ice or rock of grade IV to V.
  TD: very difficult, long and committing, for expert alpinists.
  ED: extremely difficult, with sustained hard climbing and serious hazards.
  hike: It is a hike when free of snow.
  exposed_hike: It is an exposed hike that needs sure feet and a head for heights. Snow turns it into a climb.
  high_altitude_hike: It is a high-altitude hike. Allow days to acclimatise.
  mountaineering: It is a mountaineering route, which needs climbing gear and the skills to use it, or a guide.
