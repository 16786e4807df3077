import { findGearType, type GearTypeId } from '../catalog/gearTypes';

const CHEMICALS = 'No contact with acid, bleach or solvents';
const METAL_BODY = 'No cracks, bends or deep corrosion';
const GATE = 'The gate opens freely and snaps fully shut';
const STITCHING = 'The stitching has no cut, pulled or worn threads';
const WEBBING = 'The webbing has no cuts, heavy fuzz, melting or fading';

const CORD_CHECKS = [
  'The sheath has no cuts or heavy fuzz, and no core shows',
  'No soft, flat or stiff spots when you bend it along its length',
  'No glazed, melted or discolored patches',
  CHEMICALS,
];
const CARABINER_CHECKS = [METAL_BODY, 'No sharp edges or deep rope grooves', GATE];
const AXE_CHECKS = [
  'The pick and spike have no cracks and are not worn down',
  'The head sits tight, with no loose bolts or rivets',
  'The shaft has no dents, bends or cracks',
];

const CHECKS_BY_TYPE: Partial<Record<GearTypeId, string[]>> = {
  rope: [...CORD_CHECKS, 'The sheath has not slipped at either end'],
  cord: CORD_CHECKS,
  prusik: [...CORD_CHECKS, 'The knot or stitching is intact'],
  sling: [WEBBING, STITCHING, CHEMICALS],
  harness: [
    'The tie-in points and belay loop are not worn, and no wear marker shows',
    WEBBING,
    STITCHING,
    'The buckles are not bent, cracked or corroded, and they hold',
    CHEMICALS,
  ],
  helmet: [
    'It has taken no major impact: damage can be invisible',
    'The shell has no cracks or deep dents',
    'The foam has no cracks or crushed spots, also under the pads',
    'The straps, buckle and adjuster are intact and hold',
  ],
  carabiner: CARABINER_CHECKS,
  'locking-carabiner': [...CARABINER_CHECKS, 'The sleeve locks and unlocks fully'],
  quickdraw: [...CARABINER_CHECKS, WEBBING, STITCHING],
  'belay-device': [
    METAL_BODY,
    'No sharp edges or deep grooves where the rope runs',
    'Moving parts return freely, and it brakes on your rope',
  ],
  pulley: [METAL_BODY, 'The sheave turns freely, without play', 'Any cam grips your rope'],
  ascender: [METAL_BODY, 'All teeth are there and clean', 'It slides one way and grips the other'],
  cams: [
    'The lobes and axles have no cracks, flat spots or play',
    'The stem and trigger wires are not kinked or frayed',
    'The lobes spring fully open',
    'The sling and its stitching are intact, and within the maker’s age limit',
  ],
  nuts: [
    'The heads have no cracks or deep gouges',
    'No wire is frayed or kinked, also under the head',
  ],
  piton: [METAL_BODY, 'The eye is not crushed or split'],
  'ice-screw': [
    'The tube is straight, with no dents or cracks',
    'The teeth and thread are sharp and not bent',
    'The hanger is not bent or cracked',
  ],
  'ice-axe': AXE_CHECKS,
  'ice-tool': AXE_CHECKS,
  crampons: [
    'No cracks in the frame or at the base of the front points',
    'The points are not bent or worn short',
    'The bails, bars, straps and rivets are intact',
    'They sit tight on your boots',
  ],
  'via-ferrata-set': [
    'It has never held a fall: after one it must be replaced',
    'The energy absorber is closed and has not torn',
    WEBBING,
    STITCHING,
    'Both carabiners close and lock by themselves',
  ],
  transceiver: [
    'The case and screen have no cracks',
    'The batteries are fresh and their contacts clean',
    'It sends and searches in a test with a second device',
  ],
};

const GENERAL_CHECKS = ['No cracks, tears or heavy wear', 'It is complete, and works as it should'];

/** Returns the statements that must all hold for an item of the type to pass an inspection. */
export function listInspectionChecks(gearTypeId: string | null): string[] {
  const gearType = findGearType(gearTypeId);
  return (gearType && CHECKS_BY_TYPE[gearType.id]) ?? GENERAL_CHECKS;
}
