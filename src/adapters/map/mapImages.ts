import count2Icon from '../../../assets/map/count-2.png';
import count3Icon from '../../../assets/map/count-3.png';
import count4Icon from '../../../assets/map/count-4.png';
import count5Icon from '../../../assets/map/count-5.png';
import count6Icon from '../../../assets/map/count-6.png';
import count7Icon from '../../../assets/map/count-7.png';
import count8Icon from '../../../assets/map/count-8.png';
import count9Icon from '../../../assets/map/count-9.png';
import countManyIcon from '../../../assets/map/count-many.png';
import guideIcon from '../../../assets/map/guide.png';
import summitIcon from '../../../assets/map/summit.png';

/** The highest count that has an image of its own. `count-many` reads "9+". */
export const MAX_IMAGE_COUNT = 9;

export const MAP_IMAGES = {
  guide: guideIcon,
  summit: summitIcon,
  'count-2': count2Icon,
  'count-3': count3Icon,
  'count-4': count4Icon,
  'count-5': count5Icon,
  'count-6': count6Icon,
  'count-7': count7Icon,
  'count-8': count8Icon,
  'count-9': count9Icon,
  'count-many': countManyIcon,
};
