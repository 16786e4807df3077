# Words that people leave out of a summit's name.
namePrefixes: [mount, monte, piz, pico de, nevado]

# Words that name a summit only after such a prefix.
ambiguousNames: [hood, baker, temple, cook, kenya, aspiring, washington, wilson, hope, snow, perdido, pisco, viso]

# Other names of a summit, mapped to its search name.
aliases:
  kili: kilimanjaro
  cervino: matterhorn
  cervin: matterhorn
  monte bianco: mont blanc
  montblanc: mont blanc
  monte rosa: dufourspitze
  mckinley: denali
  aoraki: aoraki mount cook
  mount cook: aoraki mount cook
  mt cook: aoraki mount cook
  yr wyddfa: snowdon
  dent dherens: dent d herens
  pigne darolla: pigne d arolla
  pic du midi dossau: pic du midi d ossau
  lions head: lion s head

grades:
  F: the easiest alpine grade, with walking and at most simple scrambling or gentle snow
  PD: a little difficult, with snow to about 40 degrees or exposed scrambling
  AD: fairly difficult, with steep snow or belayed rock to grade III, for experienced climbers
  D: difficult, with sustained steep ice or rock of grade IV to V
  TD: very difficult, long and committing, for expert alpinists
  ED: extremely difficult, with sustained hard climbing and serious hazards

routeTypes:
  hike: It is a hike when free of snow. Take good footwear, warm and waterproof layers, a map and a headlamp.
  exposed_hike: It is an exposed hike that needs sure feet and a head for heights. A helmet is wise, and snow turns it into a climb.
  high_altitude_hike: It is a high-altitude hike. Take warm layers, good boots and sun protection, and allow days to ascend.
  mountaineering: It is a mountaineering route. Expect to need a helmet, harness and rope, with crampons and an ice axe for snow, and the skills to use them or a guide.

followUps:
  - What gear do I need for <summit>?
  - How fit do I need to be for <summit>?

countries:
  - { name: Switzerland, weather: MeteoSwiss, avalanche: SLF, rescue: '1414 (Rega), 144 in Valais, or 112' }
  - { name: France, weather: Météo-France, avalanche: Météo-France, rescue: '112' }
  - { name: Italy, weather: the regional weather service, avalanche: AINEVA, rescue: '112' }
  - { name: Austria, weather: GeoSphere Austria, avalanche: lawinen.at, rescue: '140 or 112' }
  - { name: Germany, weather: DWD, avalanche: Lawinenwarndienst Bayern, rescue: '112' }
  - { name: Slovenia, weather: ARSO, avalanche: ARSO, rescue: '112' }
  - { name: Spain, weather: AEMET, avalanche: AEMET, rescue: '112' }
  - { name: Poland, weather: IMGW, avalanche: TOPR, rescue: '985 or 112' }
  - { name: Slovakia, weather: SHMÚ, avalanche: HZS, rescue: '18300 or 112' }
  - { name: Greece, weather: HNMS, rescue: '112' }
  - { name: the United Kingdom, weather: the Met Office, avalanche: SAIS (Scotland only), rescue: '999, then Police and Mountain Rescue' }
  - { name: Norway, weather: MET Norway (Yr), avalanche: Varsom, rescue: '112' }
  - { name: Sweden, weather: SMHI, avalanche: Lavinprognoser, rescue: '112' }
  - { name: Georgia, weather: the National Environmental Agency, rescue: '112' }
  - { name: Russia, weather: Roshydromet, rescue: '112' }
  - { name: the United States, weather: the National Weather Service, avalanche: avalanche.org, rescue: '911' }
  - { name: Canada, weather: Environment Canada, avalanche: Avalanche Canada, rescue: '911' }
  - { name: Mexico, weather: Servicio Meteorológico Nacional, rescue: '911' }
  - { name: Argentina, weather: Servicio Meteorológico Nacional, rescue: '911' }
  - { name: Chile, weather: Dirección Meteorológica de Chile, rescue: '136' }
  - { name: Ecuador, weather: INAMHI, rescue: '911' }
  - { name: Peru, weather: SENAMHI, rescue: '105' }
  - { name: Bolivia, weather: SENAMHI, rescue: '110' }
  - { name: Tanzania, weather: the Tanzania Meteorological Authority, rescue: '112, and the park rangers' }
  - { name: Kenya, weather: the Kenya Meteorological Department, rescue: '999 or 112' }
  - { name: South Africa, weather: the South African Weather Service, rescue: '112 from a mobile' }
  - { name: New Zealand, weather: MetService, avalanche: the New Zealand Avalanche Advisory, rescue: '111' }
  - { name: Australia, weather: the Bureau of Meteorology, avalanche: Mountain Safety Collective, rescue: '000' }
  - { name: Japan, weather: the Japan Meteorological Agency, avalanche: the Japan Avalanche Network, rescue: '110 or 119' }
  - { name: Nepal, weather: the Department of Hydrology and Meteorology, rescue: '100, and your agency or insurer for a helicopter' }
