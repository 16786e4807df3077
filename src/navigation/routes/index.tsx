import { assistantPaths, assistantRoutes } from './assistant';
import { chatPaths, chatRoutes } from './chat';
import { checklistPaths, checklistRoutes } from './checklist';
import { debriefPaths, debriefRoutes } from './debrief';
import { emergencyPaths, emergencyRoutes } from './emergency';
import { feedPaths, feedRoutes } from './feed';
import { gearPaths, gearRoutes } from './gear';
import { guidePaths, guideRoutes } from './guides';
import { homeContactPaths, homeContactRoutes } from './homeContact';
import { moderationPaths, moderationRoutes } from './moderation';
import { notificationPaths, notificationRoutes } from './notifications';
import { outingPaths, outingRoutes } from './outings';
import { settingsPaths, settingsRoutes } from './settings';
import { spreadsheetPaths, spreadsheetRoutes } from './spreadsheets';
import { summitPaths, summitRoutes } from './summits';

/** The deep link path of each screen that has one. */
export const signedInPaths = {
  ...assistantPaths,
  ...chatPaths,
  ...checklistPaths,
  ...debriefPaths,
  ...emergencyPaths,
  ...feedPaths,
  ...gearPaths,
  ...guidePaths,
  ...homeContactPaths,
  ...moderationPaths,
  ...notificationPaths,
  ...outingPaths,
  ...settingsPaths,
  ...spreadsheetPaths,
  ...summitPaths,
};

export const signedInRoutes = (
  <>
    {assistantRoutes}
    {chatRoutes}
    {checklistRoutes}
    {debriefRoutes}
    {emergencyRoutes}
    {feedRoutes}
    {gearRoutes}
    {guideRoutes}
    {homeContactRoutes}
    {moderationRoutes}
    {notificationRoutes}
    {outingRoutes}
    {settingsRoutes}
    {spreadsheetRoutes}
    {summitRoutes}
  </>
);
